import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, shadows, sizes, space } from '../../constants/tokens';
import { memoControl } from './memoControl';
import Touchable from './Touchable';
import Words from './Words';

const Segment = memoControl(({ title, detail, variant, isChosen, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isChosen}
    label={detail === undefined ? title : `${title}, ${detail}`}
    onPress={onPress}
    style={[layout.centred, styles.segment, isChosen && styles.thumb]}
  >
    <Words variant={variant} centred colour={isChosen ? palette.deepGreen : palette.ink}>
      {title}
    </Words>
    {detail !== undefined && (
      <Words variant="small" muted>
        {detail}
      </Words>
    )}
  </Touchable>
));

/** One of a few `options`, each `{ value, title, detail }`. */
const Segments = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(({ value: option, ...words }) => (
      <Segment
        key={option}
        {...words}
        variant={options.length > 3 ? 'badge' : 'label'}
        isChosen={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.hair,
    borderRadius: corners.md,
    backgroundColor: palette.divider,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingHorizontal: space.xs,
    borderRadius: corners.sm,
  },
  thumb: { backgroundColor: palette.white, boxShadow: shadows.soft },
});

export default Segments;
