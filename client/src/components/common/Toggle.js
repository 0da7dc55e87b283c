import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space, tones } from '../../constants/tokens';
import { memoControl } from './memoControl';
import Touchable from './Touchable';
import Words from './Words';

/** A switch whose whole row is the target. */
const Toggle = ({ title, hint, value, onChange, disabled }) => (
  <Touchable
    role="switch"
    aria-checked={value}
    label={title}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[layout.row, styles.row]}
  >
    <View style={styles.words}>
      <Words variant="label">{title}</Words>
      {hint && (
        <Words variant="small" muted>
          {hint}
        </Words>
      )}
    </View>
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  words: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: sizes.touch,
    padding: space.hair,
    borderRadius: corners.round,
    backgroundColor: palette.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: tones.good.text },
  knob: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: corners.round,
    backgroundColor: palette.white,
  },
});

export default memoControl(Toggle, 'onChange');
