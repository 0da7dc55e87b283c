import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { corners, palette, sizes, tones } from '../../constants/tokens';

/** A share from 0 to 1. The text beside it says the same, so screen readers skip it. */
const Bar = ({ share, tone = 'good' }) => (
  <Svg aria-hidden width="100%" height={sizes.bar} style={styles.track}>
    <Rect
      width={`${100 * share}%`}
      height={sizes.bar}
      rx={sizes.bar / 2}
      fill={tones[tone].accent}
    />
  </Svg>
);

const styles = StyleSheet.create({
  track: { borderRadius: corners.round, backgroundColor: palette.track },
});

export default memo(Bar);
