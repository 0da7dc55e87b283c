import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from '../../../assets/icons.json';
import { glyphOfSize, textIn } from '../../constants/paints';
import { palette, sizes } from '../../constants/tokens';

export const iconFont = { Ionicons: require('../../../assets/icons.ttf') };

/** An Ionicons glyph. It is decoration: the control around it carries the name. */
const Icon = ({ name, size = sizes.icon, colour = palette.ink }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[styles.glyph, glyphOfSize(size), textIn(colour)]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons' },
});

export default memo(Icon);
