import { formatNumber } from '@meal-planner/kitchen';

export const weightInWords = (t, kg) =>
  t('health.weight.kg', { kg: formatNumber(kg, t.language, 1) });
