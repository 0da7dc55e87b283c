import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` for a control whose `handler` is written inline: a new handler alone redraws nothing. */
export const memoControl = (Control, handler = 'onPress') => {
  const Memoised = memo(Control);
  return function SteadyControl(props) {
    const steady = { [handler]: useLatestCallback(props[handler]) };
    return <Memoised {...props} {...steady} />;
  };
};
