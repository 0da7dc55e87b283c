import { useWords } from '../../hooks/useWords';
import FieldFrame from '../common/FieldFrame';
import TextField from '../common/TextField';
import UnitChips from './UnitChips';

const AmountFields = ({ form: { values, shownUnit, errors, set } }) => {
  const t = useWords();
  return (
    <>
      <TextField
        label={t('item.quantity')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        value={values.amount}
        error={errors.amount}
        onChangeText={(amount) => set({ amount, share: undefined })}
      />
      <FieldFrame label={t('item.unit')}>
        <UnitChips value={shownUnit} isFilledIn={values.unit === undefined} set={set} />
      </FieldFrame>
    </>
  );
};

export default AmountFields;
