import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, shadows, sizes, space } from '../../constants/tokens';
import Touchable from './Touchable';
import Words from './Words';

/** One of a few `options`, each `{ value, title, detail }`. */
const Segments = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(({ value: option, title, detail }) => (
      <Touchable
        key={option}
        role="radio"
        aria-checked={option === value}
        label={detail === undefined ? title : `${title}, ${detail}`}
        onPress={() => onChange(option)}
        style={[layout.centred, styles.segment, option === value && styles.thumb]}
      >
        <Words
          variant={options.length > 3 ? 'badge' : 'label'}
          centred
          colour={option === value ? palette.deepGreen : palette.ink}
        >
          {title}
        </Words>
        {detail !== undefined && (
          <Words variant="small" muted>
            {detail}
          </Words>
        )}
      </Touchable>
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
