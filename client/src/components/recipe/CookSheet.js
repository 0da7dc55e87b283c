import { SLOTS, deductionsOf } from '@meal-planner/kitchen';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { logCooking } from '../../store/cooking';
import { slotAt } from '../../store/meals';
import { closeSheet } from '../../store/sheet';
import { showUndoToast } from '../../store/toast';
import Button from '../common/Button';
import Segments from '../common/Segments';
import Stepper from '../common/Stepper';
import Toggle from '../common/Toggle';
import Words from '../common/Words';
import PlaceField from '../inventory/PlaceField';
import { askIfUsedUp } from '../inventory/UsedUpSheet';
import DeductionRow from './DeductionRow';

const LEFTOVER_PLACES = ['fridge', 'freezer'];

/** "Log as cooked": the meal, what it takes from the kitchen, and any spare portions. */
const CookSheet = ({ assessment, servings, slot: suggestedSlot }) => {
  const t = useWords();
  const { recipe } = assessment;
  const proposals = deductionsOf(assessment);
  const [slot, setSlot] = useState(() => suggestedSlot ?? slotAt(new Date()));
  const [deducts, setDeducts] = useState(true);
  const [amounts, setAmounts] = useState(() =>
    Object.fromEntries(proposals.map(({ item, taken }) => [item.id, taken])),
  );
  const [portions, setPortions] = useState(0);
  const [location, setLocation] = useState('fridge');

  const log = async () => {
    const deductions = Object.entries(amounts)
      .filter(([, taken]) => deducts && taken > 0)
      .map(([itemId, taken]) => ({ itemId, taken }));
    const leftovers = portions > 0 && {
      name: t('cook.leftoverName', { title: recipe.title }),
      portions,
      location,
    };
    const saved = await logCooking({ recipe, slot, deductions, leftovers });
    if (!saved || askIfUsedUp(saved, t('cook.logged'))) return;
    closeSheet();
    showUndoToast(t('cook.logged'), saved);
  };

  return (
    <>
      <Words variant="title">{t('recipe.logCooked')}</Words>
      <Segments
        label={t('cook.meal')}
        value={slot}
        onChange={setSlot}
        options={SLOTS.map((value) => ({ value, title: t(`slots.${value}`) }))}
      />
      {proposals.length > 0 && (
        <View>
          <Toggle title={t('cook.deduct')} value={deducts} onChange={setDeducts} />
          {deducts &&
            proposals.map(({ item, taken }) => (
              <DeductionRow
                key={item.id}
                item={item}
                proposed={taken}
                taken={amounts[item.id]}
                onChange={(amount) => setAmounts({ ...amounts, [item.id]: amount })}
              />
            ))}
        </View>
      )}
      <Stepper
        label={t('cook.sparePortions')}
        value={portions}
        least={0}
        most={servings ?? 1}
        onChange={setPortions}
      />
      {portions > 0 && (
        <PlaceField places={LEFTOVER_PLACES} value={location} onChange={setLocation} />
      )}
      <Button title={t('cook.logMeal')} icon="checkmark" onPress={log} />
    </>
  );
};

export default CookSheet;
