import { PAGE_SIZE } from '@meal-planner/kitchen';
import { useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/tokens';
import { useAnswer } from '../../hooks/useAnswer';
import { useWords } from '../../hooks/useWords';
import { findMealOptions } from '../../store/plan';
import { openSheet } from '../../store/sheet';
import { missingInWords } from '../../utils/whyWording';
import { joinFacts, timeAndEnergyOf } from '../../utils/wording';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Words from '../common/Words';
import DishRow from './DishRow';
import { aboutMeal, chooseForMeal } from './mealActions';

/** The best dishes for one meal, by what the rest of the week leaves on that day. */
const SwapSheet = ({ meal }) => {
  const t = useWords();
  const { answer } = useAnswer(
    useCallback(() => findMealOptions(meal, t.language), [meal, t.language]),
  );
  return (
    <>
      <Words variant="title">{t('plan.meal', aboutMeal(t, meal))}</Words>
      {!answer && <ActivityIndicator aria-label={t('today.loading')} color={palette.green} />}
      {answer?.isFresh === false && (
        <Notice icon="cloud-offline-outline" tone="soon" message={t('plan.noServer')}>
          <Button
            kind="quiet"
            title={t('common.retry')}
            onPress={() => openSheet(SwapSheet, { meal })}
          />
        </Notice>
      )}
      {answer?.options.length === 0 && <Words muted>{t('plan.noOptions')}</Words>}
      {answer?.options.slice(0, PAGE_SIZE).map((option) => (
        <DishRow
          key={option.recipe.id}
          recipe={option.recipe}
          detail={joinFacts([timeAndEnergyOf(t, option.recipe), missingInWords(t, option)])}
          onPress={() => chooseForMeal(meal, option.recipe)}
        />
      ))}
    </>
  );
};

export default SwapSheet;
