import { summariseSeries } from '@meal-planner/kitchen';
import { palette, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { healthGivesSamples } from '../../store/healthLink';
import TrendCard from './TrendCard';

const CalorieTrend = ({ days, eaten, burned }) => {
  const t = useWords();
  const summaryOf = (values) => {
    const summary = summariseSeries(values, days);
    return (
      summary &&
      t('health.calories.summary', {
        count: summary.count,
        average: new Intl.NumberFormat(t.language).format(Math.round(summary.average)),
      })
    );
  };
  const burnedSummary = summaryOf(burned);
  const isSample = burnedSummary && healthGivesSamples;
  const lines = [
    {
      name: t('health.calories.eaten'),
      values: eaten,
      colour: palette.ink,
      summary: summaryOf(eaten) ?? t('health.calories.noneEaten'),
    },
    {
      name: t(isSample ? 'health.calories.burnedSample' : 'health.calories.burned'),
      values: burned,
      colour: tones.good.text,
      isDashed: true,
      summary: burnedSummary ?? t('health.calories.noneBurned'),
    },
  ];
  return <TrendCard title={t('health.calories.title')} days={days} lines={lines} fromZero />;
};

export default CalorieTrend;
