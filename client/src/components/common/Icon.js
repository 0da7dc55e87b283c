import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';
import { palette, sizes } from '../../constants/tokens';

export const iconFont = {
  Ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

/** An Ionicons glyph. It is decoration: the control around it carries the name. */
const Icon = ({ name, size = sizes.icon, colour = palette.ink }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[styles.glyph, { fontSize: size, color: colour }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons' },
});

export default Icon;
