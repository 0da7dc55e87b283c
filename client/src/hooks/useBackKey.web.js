import { useEffect } from 'react';

/** A browser's back key is Escape. */
export const useBackKey = (onBack) =>
  useEffect(() => {
    const listener = ({ key }) => key === 'Escape' && onBack();
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, [onBack]);
