import { unitName } from '@meal-planner/kitchen';
import { memo } from 'react';
import { useWords } from '../../hooks/useWords';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';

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

const UnitChip = memo(function UnitChip({ unit, selected, set }) {
  const { language } = useWords();
  return (
    <Chip
      role="radio"
      title={unitName(unit, language)}
      selected={selected}
      onPress={() => set({ unit, share: undefined })}
    />
  );
});

/** A unit that the app filled in leads, so that it shows without scrolling. */
const UnitChips = ({ value, isFilledIn, set }) => (
  <ChipStrip>
    {[...new Set([...(isFilledIn ? [value] : []), ...SHOP_UNITS, value])].map((unit) => (
      <UnitChip key={unit} unit={unit} selected={unit === value} set={set} />
    ))}
  </ChipStrip>
);

export default memo(UnitChips);
