/** Keeps the latest result, so that every screen asking the same question shares one answer. */
export const rememberLast = (compute) => {
  let last = null;
  return (...inputs) => {
    if (!last?.inputs.every((input, at) => input === inputs[at])) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
};
