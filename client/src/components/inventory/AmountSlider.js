import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, sizes, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { joinFacts } from '../../utils/wording';
import IconButton from '../common/IconButton';
import Words from '../common/Words';

const NUDGE = 10;

/** The share left, 0 to 1. `onChange` follows the finger; `onSettle` comes when it lets go. */
const AmountSlider = ({ share, amount, onChange, onSettle }) => {
  const t = useWords();
  const label = t('item.amountLeft');
  const percent = Math.round(100 * share);
  const nudgeTo = (next) => {
    onChange(next / 100);
    onSettle?.(next / 100);
  };
  return (
    <View>
      <View style={layout.row}>
        <Words variant="label" style={layout.fill}>
          {label}
        </Words>
        <Words variant="label">{joinFacts([amount, t('item.percent', { percent })])}</Words>
      </View>
      <View style={layout.row}>
        <IconButton
          icon="remove"
          label={t('common.less', { label })}
          disabled={share === 0}
          onPress={() => nudgeTo(Math.max(0, Math.ceil(percent / NUDGE - 1) * NUDGE))}
        />
        <Slider
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          minimumValue={0}
          maximumValue={100}
          step={5}
          value={percent}
          tapToSeek
          minimumTrackTintColor={palette.green}
          maximumTrackTintColor={palette.track}
          thumbTintColor={tones.good.text}
          onValueChange={(next) => next !== percent && onChange(next / 100)}
          onSlidingComplete={(next) => onSettle?.(next / 100)}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('common.more', { label })}
          disabled={percent === 100}
          onPress={() => nudgeTo(Math.floor(percent / NUDGE + 1) * NUDGE)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touch },
});

export default AmountSlider;
