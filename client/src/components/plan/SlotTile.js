import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, shadows, sizes, slotLooks, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Words from '../common/Words';
import RecipePicture from '../recipe/RecipePicture';
import { aboutMeal, openPlannedRecipe } from './mealActions';
import PlannedMealSheet from './PlannedMealSheet';
import SwapSheet from './SwapSheet';

const SlotTile = ({ meal, canEdit }) => {
  const t = useWords();
  const { slot, recipeId, recipe } = meal;
  const about = aboutMeal(t, meal);
  const isUnfit = recipeId !== null && !recipe;
  const { text, ground } = tones[slotLooks[slot].tone];
  const open = () =>
    canEdit
      ? openSheet(recipeId ? PlannedMealSheet : SwapSheet, { meal })
      : openPlannedRecipe(meal);

  return (
    <Touchable
      testID="plan-meal"
      label={t('plan.mealWithDish', about)}
      disabled={!canEdit && !recipe}
      onPress={open}
      style={styles.tile}
    >
      <Words
        variant="tab"
        centred
        colour={text}
        style={[styles.words, { backgroundColor: ground }]}
      >
        {about.slot}
      </Words>
      {recipe ? (
        <RecipePicture recipe={recipe} style={styles.picture} />
      ) : (
        <View style={[layout.centred, styles.blank]}>
          {isUnfit && <Icon name="alert-circle" colour={tones.bad.text} />}
          {!isUnfit && <Icon name={canEdit ? 'add' : 'remove'} colour={palette.muted} />}
        </View>
      )}
      {recipeId !== null && (
        <Words variant="badge" centred colour={isUnfit && tones.bad.text} style={styles.words}>
          {about.dish}
        </Words>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corners.sm,
    backgroundColor: palette.white,
    boxShadow: shadows.soft,
  },
  words: { paddingHorizontal: space.hair, paddingVertical: space.xs },
  picture: { height: sizes.thumbnail },
  blank: { flexGrow: 1, minHeight: sizes.touch },
});

export default SlotTile;
