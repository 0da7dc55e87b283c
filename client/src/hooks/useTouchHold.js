import { useEffect, useRef, useState } from 'react';

const LINGER_MS = 500;

/** Whether a finger is on a view, or just was; and the handlers for that view. */
export const useTouchHold = () => {
  const [isTouched, setTouched] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  const press = () => {
    clearTimeout(timer.current);
    setTouched(true);
  };
  const release = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouched(false), LINGER_MS);
  };
  return [
    isTouched,
    {
      onTouchStart: press,
      onTouchEnd: release,
      onTouchCancel: release,
      onMouseDown: press,
      onMouseUp: release,
      onMouseLeave: release,
    },
  ];
};
