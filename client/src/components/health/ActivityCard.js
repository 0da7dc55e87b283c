import { ACTIVE_DAY } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { healthGivesSamples } from '../../store/healthLink';
import { formatDay } from '../../utils/formatDay';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Words from '../common/Words';

const ActivityCard = ({ weekStart, activeDays, targetDays, targetMinutes }) => {
  const t = useWords();
  const isFromEnergy = activeDays !== null;
  return (
    <Card title={t('health.activity.title')}>
      <View style={layout.wrap}>
        <Badge title={t('health.activity.week', { day: formatDay(weekStart, t.language) })} />
        {isFromEnergy && healthGivesSamples && (
          <Badge tone="soon" title={t('health.activity.sample')} />
        )}
      </View>
      <View>
        <Words variant="strong">{t('health.activity.target', { count: targetMinutes })}</Words>
        <Words>
          {t('health.activity.example', { count: targetDays, minutes: ACTIVE_DAY.minutes })}
        </Words>
      </View>
      <Words variant="small" muted>
        {isFromEnergy
          ? t('health.activity.fromEnergy', { count: activeDays, kcal: ACTIVE_DAY.kcal })
          : t('health.activity.fromGuideline')}
      </Words>
    </Card>
  );
};

export default ActivityCard;
