import Svg, { Rect } from 'react-native-svg';
import { palette, sizes, tones } from '../../constants/tokens';

const ROUND = sizes.bar / 2;

/** A share from 0 to 1. The text beside it says the same, so screen readers skip it. */
const Bar = ({ share, tone = 'good' }) => (
  <Svg aria-hidden width="100%" height={sizes.bar}>
    <Rect width="100%" height={sizes.bar} rx={ROUND} fill={palette.track} />
    <Rect width={`${100 * share}%`} height={sizes.bar} rx={ROUND} fill={tones[tone].accent} />
  </Svg>
);

export default Bar;
