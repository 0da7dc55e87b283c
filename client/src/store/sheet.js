import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The one bottom sheet. Opening another replaces it. */
export const useSheet = create(() => ({ sheet: null }));

let opened = 0;

export const openSheet = (Content, props = {}) => {
  Keyboard.dismiss();
  opened += 1;
  useSheet.setState({ sheet: { Content, props, key: opened } });
};

export const closeSheet = () => useSheet.setState({ sheet: null });
