import { TREND_RANGES } from '@meal-planner/kitchen';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useTrends } from '../../hooks/useTrends';
import { useWords } from '../../hooks/useWords';
import Notice from '../common/Notice';
import Segments from '../common/Segments';
import ReadOnlyNotice from '../paid/ReadOnlyNotice';
import ActivityCard from './ActivityCard';
import CalorieTrend from './CalorieTrend';
import SharingCard from './SharingCard';
import WeightTrend from './WeightTrend';

/** The charts, the suggestion and the toggles. After a lapse, only the weight chart stays. */
const Trends = ({ isActive }) => {
  const t = useWords();
  const [range, setRange] = useState(TREND_RANGES[0]);
  const trends = useTrends(range, isActive);
  return (
    <View style={layout.looseStack}>
      <ReadOnlyNotice />
      <Segments
        label={t('health.range')}
        value={range}
        onChange={setRange}
        options={TREND_RANGES.map((count) => ({
          value: count,
          title: t('health.days', { count }),
        }))}
      />
      {trends.hasFailed && <Notice tone="bad" message={t('health.readFailed')} />}
      <WeightTrend days={trends.days} own={trends.ownWeight} shared={trends.sharedWeight} />
      {isActive && (
        <>
          <CalorieTrend days={trends.days} eaten={trends.eaten} burned={trends.burned} />
          <ActivityCard {...trends.activity} />
          <SharingCard />
        </>
      )}
    </View>
  );
};

export default Trends;
