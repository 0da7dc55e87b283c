import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

// A tap is reported a moment after the finger lifts.
const LINGER_MS = 100;

const touchOn = (currentId) => {
  let heldId = null;
  let timer;
  return {
    begin: () => {
      clearTimeout(timer);
      heldId = currentId();
    },
    end: () => {
      timer = setTimeout(() => (heldId = null), LINGER_MS);
    },
    act: (action) => (heldId ?? currentId()) === currentId() && action(currentId()),
  };
};

/**
 * For a row that a list reuses. Tell it when a touch `begin`s and `end`s; `act(action)` then calls
 * `action(id)`, unless the row was given another record under the finger.
 */
export const useTouchedId = (id) => {
  const currentId = useLatestCallback(() => id);
  return useState(() => touchOn(currentId))[0];
};
