import { create } from 'zustand';
import { currentTranslator } from './device';

export const useToast = create(() => ({ toast: null }));

/** `action` is `{ label, run }`. */
export const showToast = (message, { tone = 'good', action } = {}) =>
  useToast.setState({ toast: { message, tone, action } });

export const hideToast = () => useToast.setState({ toast: null });

/** Hides a toast that offers an action, unless another is just about to take its place. */
export const withdrawAction = () => {
  const { toast } = useToast.getState();
  if (toast?.action) setTimeout(() => useToast.getState().toast === toast && hideToast());
};

/** Confirms a change that `commit` saved, and offers to take it back. */
export const showUndoToast = (message, { undo }) =>
  showToast(message, { action: { label: currentTranslator()('common.undo'), run: undo } });
