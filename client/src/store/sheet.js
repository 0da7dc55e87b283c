import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The one bottom sheet. Opening another replaces it. */
export const useSheet = create(() => ({ sheet: null }));

let opened = 0;

export const closeSheet = () => useSheet.setState({ sheet: null });

/** Gives a function that closes this sheet, if it is still the one open. */
export const openSheet = (Content, props = {}) => {
  Keyboard.dismiss();
  opened += 1;
  const sheet = { Content, props, key: opened };
  useSheet.setState({ sheet });
  return () => useSheet.getState().sheet === sheet && closeSheet();
};
