import { planDaysFrom } from '@meal-planner/kitchen';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { formatDay } from '../../utils/formatDay';
import { capitalised } from '../../utils/wording';
import Words from '../common/Words';
import SlotTile from './SlotTile';

/** A row for each day, and a tile in it for each slot. */
const PlanGrid = ({ week, canEdit }) => {
  const t = useWords();
  return planDaysFrom(week[0].date).map((day) => (
    <View key={day} testID="plan-day" style={layout.tightStack}>
      <Words variant="strong" role="heading" aria-level={2}>
        {capitalised(formatDay(day, t.language, 'full'))}
      </Words>
      <View style={styles.tiles}>
        {week
          .filter(({ date }) => date === day)
          .map((meal) => (
            <SlotTile key={meal.slot} meal={meal} canEdit={canEdit} />
          ))}
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});

export default PlanGrid;
