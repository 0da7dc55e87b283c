import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../constants/layout';
import { palette, sizes, tones } from '../../constants/tokens';
import Words from './Words';

const CENTRE = sizes.ring / 2;
const ARC_RADIUS = CENTRE - sizes.ringStroke / 2;
const LENGTH = 2 * Math.PI * ARC_RADIUS;
const CIRCLE = {
  cx: CENTRE,
  cy: CENTRE,
  r: ARC_RADIUS,
  strokeWidth: sizes.ringStroke,
  fill: 'none',
};

const Ring = ({ part, whole }) => (
  <View aria-hidden style={[layout.centred, styles.ring]}>
    <Svg width={sizes.ring} height={sizes.ring} style={styles.arc}>
      <Circle {...CIRCLE} stroke={palette.track} />
      {part > 0 && (
        <Circle
          {...CIRCLE}
          stroke={tones[2 * part >= whole ? 'good' : 'soon'].accent}
          strokeLinecap="round"
          strokeDasharray={[(LENGTH * part) / whole, LENGTH]}
        />
      )}
    </Svg>
    <Words variant="badge" maxFontSizeMultiplier={1}>{`${part}/${whole}`}</Words>
  </View>
);

const styles = StyleSheet.create({
  ring: { width: sizes.ring, height: sizes.ring },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default Ring;
