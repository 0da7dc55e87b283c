import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space, tones } from '../../constants/tokens';
import Icon from './Icon';
import Touchable from './Touchable';
import Words from './Words';

/** A row that ticks. `mark` shows in the box until then, as a step's number does. */
const CheckRow = ({ label, checked, onChange, mark, style, children }) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    label={label}
    onPress={() => onChange(!checked)}
    style={[styles.row, style]}
  >
    <View style={[layout.centred, styles.box, checked && styles.ticked]}>
      {checked ? (
        <Icon name="checkmark" size={sizes.smallIcon} colour={palette.white} />
      ) : (
        <Words variant="badge">{mark}</Words>
      )}
    </View>
    <View style={layout.fill}>{children}</View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.snug },
  box: {
    minWidth: sizes.checkbox,
    minHeight: sizes.checkbox,
    borderRadius: corners.sm,
    borderWidth: sizes.border,
    borderColor: palette.outline,
  },
  ticked: { borderColor: tones.good.text, backgroundColor: tones.good.text },
});

export default CheckRow;
