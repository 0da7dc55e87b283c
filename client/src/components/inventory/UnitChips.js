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

/** A unit that the app filled in leads, so that it shows without scrolling. */
const UnitChips = ({ value, isFilledIn, set }) => {
  const { language } = useWords();
  return (
    <ChipStrip>
      {[...new Set([...(isFilledIn ? [value] : []), ...SHOP_UNITS, value])].map((unit) => (
        <Chip
          key={unit}
          role="radio"
          title={unitName(unit, language)}
          selected={unit === value}
          onPress={() => set({ unit, share: undefined })}
        />
      ))}
    </ChipStrip>
  );
};

export default memo(UnitChips);
