import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { groundOf } from '../../constants/paints';
import { corners, sizes, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import { reasonOf } from '../../utils/whyWording';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Words from '../common/Words';
import WhySheet from './WhySheet';

const lookOf = ({ expiring, matched }) => {
  if (expiring > 0) return { ...tones.soon, icon: 'time' };
  return matched > 0 ? { ...tones.good, icon: 'leaf' } : { ...tones.plain, icon: 'bulb' };
};

/** The reason in one line; a tap opens the whole of it. `onBack` returns to the sheet that it replaces. */
const WhyChip = ({ assessment, mood, onBack }) => {
  const t = useWords();
  const reason = reasonOf(t, assessment);
  const { text, ground, icon } = lookOf(assessment.tally);
  return (
    <Touchable
      testID="why"
      label={t('why.open', { reason })}
      onPress={() => openSheet(WhySheet, { assessment, mood, onBack })}
      style={[layout.row, styles.chip, groundOf(ground)]}
    >
      <Icon name={icon} size={sizes.smallIcon} colour={text} />
      <Words testID="reason" variant="small" colour={text} style={layout.fill}>
        {reason}
      </Words>
      <Icon name="chevron-forward" size={sizes.smallIcon} colour={text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.sm,
  },
});

export default WhyChip;
