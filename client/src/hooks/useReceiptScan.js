import { useEffect, useRef, useState } from 'react';
import { pickReceipt, readReceipt } from '../store/receipts';
import { useWords } from './useWords';

const IDLE = {};

/**
 * A scan, from the picture to its lines. While it runs it has a `stage`; then a `receipt`, or the
 * `cause` of its failure with the `image` to try again.
 */
export const useReceiptScan = () => {
  const { language } = useWords();
  const [state, setState] = useState(IDLE);
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  const begin = () => {
    request.current?.abort();
    request.current = new AbortController();
    return request.current.signal;
  };

  const send = async (image, signal) => {
    if (signal.aborted) return;
    setState({ stage: 'sending' });
    const onUploadProgress = ({ progress }) =>
      progress === 1 && setState((now) => (now.stage === 'sending' ? { stage: 'reading' } : now));
    const outcome = await readReceipt(image, language, { signal, onUploadProgress });
    if (!signal.aborted) setState(outcome.cause ? { ...outcome, image } : outcome);
  };

  const start = async (source) => {
    const signal = begin();
    try {
      const image = await pickReceipt(source, () => setState({ stage: 'preparing' }));
      if (image) await send(image, signal);
    } catch {
      if (!signal.aborted) setState({ cause: 'badPicture' });
    }
  };

  return {
    ...state,
    start,
    retry: () => send(state.image, begin()),
    cancel: () => {
      request.current.abort();
      setState(IDLE);
    },
  };
};
