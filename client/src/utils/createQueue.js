/** Runs async tasks one after another. A task's failure is its own caller's alone. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};
