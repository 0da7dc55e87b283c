import {
  formatAmount,
  quantityAfter,
  quantityAtShare,
  shareLeftOf,
  tidyAmount,
} from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { amountLeftOf } from '../../utils/wording';
import CheckRow from '../common/CheckRow';
import Words from '../common/Words';
import AmountSlider from '../inventory/AmountSlider';

/**
 * What cooking takes from one item; `taken` is null to leave it alone. Where the app could not
 * work that out (`proposed` is null), ticking the row lets the cook say what is left.
 */
const DeductionRow = ({ item, proposed, taken, onChange }) => {
  const t = useWords();
  const isTaken = taken !== null;
  const after = { ...item, quantity: quantityAfter(item, taken ?? 0) };
  const outcome = isTaken
    ? t('cook.change', { before: amountLeftOf(t, item), after: amountLeftOf(t, after) })
    : t(proposed === null ? 'cook.unknownAmount' : 'cook.unchanged');

  return (
    <>
      <CheckRow
        label={`${item.name}, ${outcome}`}
        checked={isTaken}
        onChange={(checked) => onChange(checked ? (proposed ?? 0) : null)}
      >
        <Words variant="label">{item.name}</Words>
        <Words variant="small" muted>
          {outcome}
        </Words>
      </CheckRow>
      {isTaken && proposed === null && (
        <AmountSlider
          share={shareLeftOf(after)}
          amount={formatAmount(after.quantity, item.unit, t.language)}
          onChange={(share) =>
            onChange(Math.max(0, tidyAmount(item.quantity - quantityAtShare(item, share))))
          }
        />
      )}
    </>
  );
};

export default DeductionRow;
