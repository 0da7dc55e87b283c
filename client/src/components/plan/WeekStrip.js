import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { formatDay } from '../../utils/formatDay';
import Touchable from '../common/Touchable';
import Words from '../common/Words';

const WeekStrip = ({ days, value, onChange }) => {
  const t = useWords();
  return (
    <View role="radiogroup" aria-label={t('plan.day')} style={styles.strip}>
      {days.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === value}
          label={formatDay(day, t.language, 'full')}
          onPress={() => onChange(day)}
          style={[layout.fill, layout.centred, layout.tightStack]}
        >
          <Words variant="tab" muted maxFontSizeMultiplier={1}>
            {formatDay(day, t.language, 'weekdayAlone')}
          </Words>
          <View style={[layout.centred, styles.disc, day === value && styles.chosen]}>
            <Words
              variant="label"
              colour={day === value && palette.white}
              maxFontSizeMultiplier={1}
            >
              {Number(day.slice(-2))}
            </Words>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // It reaches into the gutter, so that seven full targets fit the narrowest phone.
  strip: { flexDirection: 'row', marginHorizontal: space.xs - space.md },
  disc: { width: sizes.art, height: sizes.art, borderRadius: corners.round },
  chosen: { backgroundColor: palette.ink },
});

export default WeekStrip;
