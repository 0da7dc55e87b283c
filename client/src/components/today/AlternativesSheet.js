import { differencesFrom } from '@meal-planner/kitchen';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { chooseDish } from '../../store/dayChoices';
import { closeSheet, openSheet } from '../../store/sheet';
import { differenceInWords } from '../../utils/whyWording';
import { capitalised, joinFacts } from '../../utils/wording';
import Button from '../common/Button';
import Words from '../common/Words';
import DishCard from '../recipe/DishCard';

const FIRST_SCREENFUL = 3;

const AlternativesSheet = ({ meal, mood }) => {
  const t = useWords();
  const { slot, pick, alternatives } = meal;
  const drawn = useDeferredValue(alternatives, alternatives.slice(0, FIRST_SCREENFUL));
  const reopen = () => openSheet(AlternativesSheet, { meal, mood });
  const choose = async ({ id }) => (await chooseDish(slot, id)) && closeSheet();
  const differenceOf = (alternative) =>
    capitalised(
      joinFacts(
        differencesFrom(pick, alternative).map((difference) => differenceInWords(t, difference)),
      ),
    );

  return (
    <>
      <View>
        <Words variant="title">{t(`today.alternativesFor.${slot}`)}</Words>
        {pick && <Words muted>{t('today.comparedWith', { title: pick.recipe.title })}</Words>}
      </View>
      {drawn.map((alternative) => (
        <DishCard
          key={alternative.recipe.id}
          assessment={alternative}
          slot={slot}
          mood={mood}
          onBackFromWhy={reopen}
        >
          <View style={layout.row}>
            <Words variant="small" muted style={layout.fill}>
              {pick && differenceOf(alternative)}
            </Words>
            <Button
              kind="quiet"
              icon="checkmark"
              title={t('today.choose')}
              label={t('today.chooseNamed', { title: alternative.recipe.title })}
              onPress={() => choose(alternative.recipe)}
            />
          </View>
        </DishCard>
      ))}
    </>
  );
};

export default AlternativesSheet;
