import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space, textStyles, tones } from '../../constants/tokens';
import Words from './Words';

/** A control with its label above and its error below. */
const FieldFrame = ({ label, error, style, children }) => (
  <View style={[layout.tightStack, style]}>
    {label && <Words variant="label">{label}</Words>}
    {children}
    {error && (
      <Words variant="small" role="alert" colour={tones.bad.text}>
        {error}
      </Words>
    )}
  </View>
);

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touch + space.xs,
    paddingHorizontal: space.snug,
    borderRadius: corners.sm,
    borderWidth: sizes.line,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  text: { ...textStyles.input, color: palette.ink },
  faulty: { borderColor: tones.bad.text },
});

export default FieldFrame;
