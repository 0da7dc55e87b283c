import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { closeSheet } from '../../store/sheet';
import { goTo } from '../../utils/navigate';
import { missingInWords } from '../../utils/whyWording';
import { timeAndEnergyOf } from '../../utils/wording';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Ring from '../common/Ring';
import Touchable from '../common/Touchable';
import Words from '../common/Words';
import RecipePicture from './RecipePicture';
import WhyChip from './WhyChip';

/** An assessed recipe: picture, title, how much of it is in stock, and why. Its children are actions. */
const DishCard = ({ assessment, slot, mood, onBackFromWhy, children }) => {
  const t = useWords();
  const { recipe, tally, toBuy } = assessment;
  const facts = timeAndEnergyOf(t, recipe);
  const missing = missingInWords(t, assessment);
  const open = () => {
    closeSheet();
    goTo('Recipe', { recipe, slot, mood });
  };

  return (
    <Card kind="outlined" testID="recipe-card">
      <Touchable onPress={open} style={styles.summary}>
        <RecipePicture recipe={recipe} style={styles.picture} />
        <View style={styles.words}>
          <Words testID="recipe-title" variant="strong">
            {recipe.title}
          </Words>
          <View style={layout.row}>
            <View style={styles.words}>
              <Words variant="small" muted>
                {facts}
              </Words>
              <View style={layout.row}>
                <Badge title={missing} tone={toBuy.length === 0 ? 'good' : 'plain'} />
              </View>
            </View>
            <Ring part={tally.matched} whole={tally.matched + tally.missing} />
          </View>
        </View>
      </Touchable>
      <WhyChip assessment={assessment} mood={mood} onBack={onBackFromWhy} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  picture: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: corners.sm,
    borderWidth: sizes.line,
    borderColor: palette.ink,
  },
  words: { flex: 1, gap: space.hair },
});

export default memo(DishCard);
