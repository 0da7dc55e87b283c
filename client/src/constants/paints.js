import { StyleSheet } from 'react-native';

/** Makes each style once. On the web a registered style is a class; an inline one is redone on every render. */
const onceEach = (styleOf) => {
  const made = new Map();
  return (value) => {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: styleOf(value) }).style);
    return made.get(value);
  };
};

export const textIn = onceEach((color) => ({ color }));
export const groundOf = onceEach((backgroundColor) => ({ backgroundColor }));
export const borderIn = onceEach((borderColor) => ({ borderColor }));
export const glyphOfSize = onceEach((fontSize) => ({ fontSize }));
export const squareOf = onceEach((side) => ({ width: side, height: side }));
