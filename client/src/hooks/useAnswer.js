import { useEffect, useState } from 'react';

/**
 * The `answer` to a memoised async `ask`, or `hasFailed`. Until the latest `ask` settles there is
 * neither, so an earlier answer never shows for a new question.
 */
export const useAnswer = (ask) => {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    let isLatest = true;
    const settle = (result) => isLatest && setSettled({ ask, ...result });
    ask().then(
      (answer) => settle({ answer }),
      () => settle({ hasFailed: true }),
    );
    return () => {
      isLatest = false;
    };
  }, [ask]);
  return settled?.ask === ask ? settled : {};
};
