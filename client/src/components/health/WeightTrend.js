import { summariseSeries } from '@meal-planner/kitchen';
import { palette, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { healthGivesSamples } from '../../store/healthLink';
import { formatDay } from '../../utils/formatDay';
import TrendCard from './TrendCard';
import { weightInWords } from './weightInWords';

const WeightTrend = ({ days, own, shared }) => {
  const t = useWords();
  const summaryOf = (values) => {
    const { count, first, last } = summariseSeries(values, days) ?? {};
    return (
      count &&
      t(count > 1 ? 'health.weight.summary' : 'health.weight.single', {
        first: weightInWords(t, first.value),
        firstDay: formatDay(first.day, t.language),
        last: weightInWords(t, last.value),
        lastDay: formatDay(last.day, t.language),
      })
    );
  };
  const lines = [
    {
      name: t('health.weight.own'),
      values: own,
      colour: palette.ink,
      summary: summaryOf(own) ?? t('health.weight.none'),
    },
    {
      name: t(healthGivesSamples ? 'health.weight.sharedSample' : 'health.weight.shared'),
      values: shared,
      colour: tones.good.text,
      isDashed: true,
      summary: summaryOf(shared),
    },
  ].filter(({ summary }) => summary);
  // Unlike a day's calories, weight goes on between weighings, so its dots are joined.
  return <TrendCard title={t('health.weight.title')} days={days} lines={lines} joinsGaps />;
};

export default WeightTrend;
