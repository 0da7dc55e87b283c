import { useWords } from '../../hooks/useWords';
import { MEAL_SLOTS, MEAL_TYPES } from '../../store/mealForm';
import { mealSlotName } from '../../utils/mealWording';
import Card from '../common/Card';
import FieldFrame from '../common/FieldFrame';
import MomentField from '../common/MomentField';
import Segments from '../common/Segments';
import TextField from '../common/TextField';

const Choice = (props) => (
  <FieldFrame label={props.label}>
    <Segments {...props} />
  </FieldFrame>
);

const MealFields = ({ form, isNew }) => {
  const t = useWords();
  const { values, errors, setter } = form;
  return (
    <Card>
      <TextField
        label={t('log.title')}
        value={values.title}
        error={errors.title}
        onChangeText={setter('title')}
        autoFocus={isNew}
        enterKeyHint="done"
      />
      <Choice
        label={t('log.type')}
        options={MEAL_TYPES.map((value) => ({ value, title: t(`log.types.${value}`) }))}
        value={values.type}
        onChange={setter('type')}
      />
      <Choice
        label={t('log.slot')}
        options={MEAL_SLOTS.map((value) => ({ value, title: mealSlotName(t, value) }))}
        value={values.slot}
        onChange={setter('slot')}
      />
      <TextField
        label={t('log.calories')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        value={values.kcal}
        error={errors.kcal}
        onChangeText={setter('kcal')}
      />
      <MomentField
        label={t('log.day')}
        value={values.day}
        error={errors.day}
        onChange={setter('day')}
      />
      <MomentField
        label={t('log.time')}
        mode="time"
        value={values.time}
        error={errors.time}
        onChange={setter('time')}
      />
    </Card>
  );
};

export default MealFields;
