import { unitName } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import FieldFrame from '../common/FieldFrame';
import TextField from '../common/TextField';

const SHOP_UNITS = [
  'piece',
  'g',
  'kg',
  'ml',
  'l',
  'pack',
  'can',
  'jar',
  'bottle',
  'bunch',
  'slice',
  'portion',
  'oz',
  'lb',
  'fl_oz',
  'gal',
];

const AmountFields = ({ form }) => {
  const t = useWords();
  const { values, shownUnit } = form;
  // A unit that the app filled in leads, so that it shows without scrolling.
  const units = [
    ...new Set([values.unit === undefined && shownUnit, ...SHOP_UNITS, shownUnit]),
  ].filter(Boolean);
  return (
    <>
      <TextField
        label={t('item.quantity')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        value={values.amount}
        error={form.errors.amount}
        onChangeText={(amount) => form.set({ amount, share: undefined })}
      />
      <FieldFrame label={t('item.unit')}>
        <ChipStrip>
          {units.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              title={unitName(unit, t.language)}
              selected={unit === shownUnit}
              onPress={() => form.set({ unit, share: undefined })}
            />
          ))}
        </ChipStrip>
      </FieldFrame>
    </>
  );
};

export default AmountFields;
