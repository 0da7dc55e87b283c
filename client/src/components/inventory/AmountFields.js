import { memo } from 'react';
import { useWords } from '../../hooks/useWords';
import FieldFrame from '../common/FieldFrame';
import TextField from '../common/TextField';
import UnitChips from './UnitChips';

const AmountFields = ({ amount, unit, isUnitFilledIn, error, set }) => {
  const t = useWords();
  return (
    <>
      <TextField
        label={t('item.quantity')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        value={amount}
        error={error}
        onChangeText={(typed) => set({ amount: typed, share: undefined })}
      />
      <FieldFrame label={t('item.unit')}>
        <UnitChips value={unit} isFilledIn={isUnitFilledIn} set={set} />
      </FieldFrame>
    </>
  );
};

export default memo(AmountFields);
