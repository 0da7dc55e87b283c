import { formatNumber, timeOf } from '@meal-planner/kitchen';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, slotLooks, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { formatTime } from '../../utils/formatDay';
import { mealSlotName } from '../../utils/mealWording';
import { goTo } from '../../utils/navigate';
import { joinFacts } from '../../utils/wording';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Words from '../common/Words';
import MealPhoto from './MealPhoto';

const MealRow = ({ meal }) => {
  const t = useWords();
  const { tone, icon } = slotLooks[meal.slot];
  const facts = joinFacts([
    mealSlotName(t, meal.slot),
    formatTime(timeOf(new Date(meal.eatenAt)), t.language),
    t(`log.types.${meal.type}`),
    meal.kcal !== null && t('log.kcal', { kcal: formatNumber(meal.kcal, t.language, 0) }),
  ]);
  return (
    <Touchable
      testID="meal-row"
      label={joinFacts([meal.title, facts])}
      onPress={() => goTo('MealEditor', { id: meal.id })}
      style={styles.row}
    >
      <View style={[layout.centred, styles.tile, { backgroundColor: tones[tone].ground }]}>
        <Icon name={icon} colour={tones[tone].text} />
        {meal.photoPath && <MealPhoto path={meal.photoPath} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={layout.fill}>
        <Words variant="strong" numberOfLines={2}>
          {meal.title}
        </Words>
        <Words variant="small" muted>
          {facts}
        </Words>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.sm,
    marginBottom: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.white,
  },
  tile: { width: sizes.button, height: sizes.button, borderRadius: corners.sm, overflow: 'hidden' },
});

export default memo(MealRow);
