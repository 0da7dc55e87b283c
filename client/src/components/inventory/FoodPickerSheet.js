import { completeFood, foodName } from '@meal-planner/kitchen';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { closeSheet } from '../../store/sheet';
import { capitalised } from '../../utils/wording';
import ActionRow from '../common/ActionRow';
import FoodArt from '../common/FoodArt';
import SearchField from '../common/SearchField';
import Words from '../common/Words';

const CHOICES = 5;

/** Corrects which food a name stands for. `onPick` gets a code, or null for none of ours. */
const FoodPickerSheet = ({ name, onPick }) => {
  const t = useWords();
  const [text, setText] = useState('');
  const pick = (code) => {
    closeSheet();
    onPick(code);
  };
  return (
    <>
      <Words variant="title">{t('item.whichFood', { name })}</Words>
      <SearchField label={t('item.findFood')} value={text} onChangeText={setText} autoFocus />
      <View>
        {completeFood(text.trim() || name, t.language, CHOICES).map(({ code }) => (
          <ActionRow
            key={code}
            leading={<FoodArt code={code} />}
            title={capitalised(foodName(code, t.language))}
            onPress={() => pick(code)}
          />
        ))}
        <ActionRow
          icon="help"
          tone="plain"
          title={t('item.noneOfThese')}
          onPress={() => pick(null)}
        />
      </View>
    </>
  );
};

export default FoodPickerSheet;
