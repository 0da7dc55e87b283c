import { formatAmount } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { sizes, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { useCookingHistory } from '../../store/meals';
import { usePreferences } from '../../store/preferences';
import { fitInWords, ingredientName, itemsInWords } from '../../utils/whyWording';
import { capitalised, joinFacts } from '../../utils/wording';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Words from '../common/Words';
import FoodLine from './FoodLine';
import ScoreTable from './ScoreTable';

const Part = ({ title, children }) =>
  children.length > 0 && (
    <View style={layout.stack}>
      <Words variant="strong">{title}</Words>
      {children}
    </View>
  );

/** The whole reason for a dish, read from the assessment that scored it. */
const WhySheet = ({ assessment, mood, onBack }) => {
  const t = useWords();
  const today = useToday();
  const preferences = usePreferences();
  const { recipe, tally, toBuy } = assessment;
  const cooked = useCookingHistory().get(recipe.id);
  const isGeneral = tally.matched === 0;

  return (
    <>
      <View>
        <Words variant="title">{t('why.title')}</Words>
        <Words muted>{recipe.title}</Words>
      </View>
      {isGeneral && <Notice message={t('why.generalNote')} />}
      <Part title={t('why.fromYourKitchen')}>
        {itemsInWords(t, assessment, today).map(({ isDue, ...line }, at) => (
          <FoodLine key={at} {...line} colour={isDue && tones.soon.text} />
        ))}
      </Part>
      <Part title={t('why.toBuy')}>
        {toBuy.map(({ ingredient, lacking, spoiled }) => (
          <FoodLine
            key={ingredient.code}
            code={ingredient.code}
            name={capitalised(ingredientName(t, ingredient))}
            facts={joinFacts([
              formatAmount(lacking, ingredient.unit, t.language),
              spoiled && t('why.yoursExpired', { name: spoiled.item.name }),
            ])}
          />
        ))}
      </Part>
      <Part title={t('why.forYou')}>
        {fitInWords(t, { mood, cooked, preferences, today }).map((statement) => (
          <View key={statement} style={layout.row}>
            <Icon name="checkmark-circle" size={sizes.smallIcon} colour={tones.good.text} />
            <Words variant="small" style={layout.fill}>
              {statement}
            </Words>
          </View>
        ))}
      </Part>
      {!isGeneral && <ScoreTable assessment={assessment} />}
      {onBack && <Button kind="secondary" title={t('common.back')} onPress={onBack} />}
    </>
  );
};

export default WhySheet;
