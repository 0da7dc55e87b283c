import { useState } from 'react';

/** Follows `value`, except while `isHeld`. */
export const useHeldValue = (value, isHeld) => {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return isHeld ? held : value;
};
