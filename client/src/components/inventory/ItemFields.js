import { estimateExpiry, expiryAfterMove, formatAmount, shareLeftOf } from '@meal-planner/kitchen';
import { memo, useDeferredValue } from 'react';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import Card from '../common/Card';
import AmountFields from './AmountFields';
import AmountSlider from './AmountSlider';
import ExpiryField from './ExpiryField';
import PlaceField from './PlaceField';
import ReminderToggle from './ReminderToggle';

// A date that the cook set stays through a move or a freezing, so the one that would suit is offered.
const dateOnOffer = ({ ingredientCode, location }, item, today) => {
  if (item) return item.location === location ? null : expiryAfterMove(item, location, today);
  return location === 'freezer' ? estimateExpiry(ingredientCode, location, today) : null;
};

const Fields = ({ form, item, onUsedUp }) => {
  const t = useWords();
  const today = useToday();
  const { draft, values } = form;
  const offer = dateOnOffer(draft, item, today);
  return (
    <>
      {item && (
        <Card>
          <AmountSlider
            share={shareLeftOf(draft)}
            amount={formatAmount(draft.quantity, draft.unit, t.language)}
            onChange={form.setShare}
            onSettle={(share) => share === 0 && onUsedUp()}
          />
        </Card>
      )}
      <Card>
        <PlaceField value={draft.location} onChange={(location) => form.set({ location })} />
        <ExpiryField
          day={draft.expiresOn}
          isEstimate={draft.expiryEstimated}
          offer={offer !== draft.expiresOn && offer}
          error={form.errors.dueOn}
          onChange={(dueOn) => form.set({ dueOn })}
        />
        <ReminderToggle
          isOn={draft.remind}
          hasDate={draft.expiresOn !== null}
          onChange={(remind) => form.set({ remind })}
        />
      </Card>
      <Card>
        <AmountFields
          amount={values.amount}
          unit={form.shownUnit}
          isUnitFilledIn={values.unit === undefined}
          error={form.errors.amount}
          set={form.set}
        />
      </Card>
    </>
  );
};

const HeldFields = memo(Fields, (_, { isHeld }) => isHeld);

/**
 * The editor's fields after the name, which they follow once its key has shown. `item` is the
 * stored item, when one is being edited.
 */
const ItemFields = (props) => {
  const { name } = props.form.values;
  return <HeldFields {...props} isHeld={useDeferredValue(name) !== name} />;
};

export default ItemFields;
