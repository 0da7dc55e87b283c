import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { textIn } from '../../constants/paints';
import { palette, textStyles } from '../../constants/tokens';

const HEADING_LEVELS = { display: 1, title: 2, section: 2 };
const LARGEST_SCALE = 1.8;

/** All text. `variant` is a key of `textStyles`; `muted` is for white grounds only. */
const Words = ({ variant = 'body', muted, colour, centred, style, ...props }) => (
  <Text
    role={HEADING_LEVELS[variant] && 'heading'}
    aria-level={HEADING_LEVELS[variant]}
    lineBreakStrategyIOS="hangul-word"
    maxFontSizeMultiplier={LARGEST_SCALE}
    style={[
      variants[variant],
      muted ? styles.muted : styles.ink,
      centred && styles.centred,
      colour && textIn(colour),
      style,
    ]}
    {...props}
  />
);

const variants = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  centred: { textAlign: 'center' },
});

export default memo(Words);
