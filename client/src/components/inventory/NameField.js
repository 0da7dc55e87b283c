import { foldText } from '@meal-planner/kitchen';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { datedFoodOf } from '../../store/drafts';
import { offerFoods } from '../../store/habits';
import { capitalised } from '../../utils/wording';
import ChipStrip from '../common/ChipStrip';
import TextField from '../common/TextField';
import FoodChips from './FoodChips';
import TakenAs from './TakenAs';

const OFFERS = 6;

/** The name, the foods offered for it, and what it was taken for. It keeps a pasted list's lines. */
const NameField = ({ form, isNew, isList, inputRef, onSubmit }) => {
  const t = useWords();
  const { values, draft } = form;
  const offers = useMemo(
    () => (isNew && !isList ? offerFoods(draft.name, t.language, OFFERS) : []),
    [isNew, isList, draft.name, t],
  );
  const isPicked =
    values.code !== undefined && offers.some(({ name }) => foldText(name) === foldText(draft.name));

  const pick = ({ name, code }) => {
    const { quantity, dueOn } = datedFoodOf(values.name, t.language);
    const typedLine = quantity || dueOn ? values.name : draft.name;
    form.set({ name: typedLine.replace(draft.name, () => capitalised(name)), code });
  };

  // A browser's field of several lines submits only by losing focus, which would drop the next keys.
  const submitOnEnter = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('item.name')}
        placeholder={isNew ? t('item.namePlaceholder') : undefined}
        value={values.name}
        error={form.errors.name}
        onChangeText={(name) => form.set({ name, code: undefined })}
        autoFocus={isNew}
        autoCorrect={false}
        multiline={isNew}
        rows={isList ? 4 : 1}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        submitBehavior="submit"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      {isNew && (
        <ChipStrip isPutAway={offers.length === 0 || isPicked}>
          <FoodChips foods={offers} onPick={pick} />
        </ChipStrip>
      )}
      {draft.name !== '' && !isList && (
        <TakenAs draft={draft} onCorrect={(code) => form.set({ code })} />
      )}
    </>
  );
};

export default NameField;
