import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Words from '../common/Words';
import RecipePicture from './RecipePicture';
import WhyChip from './WhyChip';

const RecipeHero = ({ assessment, mood }) => {
  const t = useWords();
  const { recipe } = assessment;
  const facts = [
    recipe.minutes && t('recipe.minutes', { count: recipe.minutes }),
    recipe.kcalPerServing && t('recipe.kcalPerServing', { count: recipe.kcalPerServing }),
  ];
  return (
    <Card kind="outlined" style={styles.card}>
      <RecipePicture recipe={recipe} style={styles.picture} />
      <View style={styles.words}>
        <Words variant="title" aria-level={1}>
          {recipe.title}
        </Words>
        <View style={layout.wrap}>
          {facts.filter(Boolean).map((fact) => (
            <Badge key={fact} title={fact} tone="info" />
          ))}
          <Badge title={recipe.cuisine} />
          <Badge title={recipe.category} />
        </View>
        <WhyChip assessment={assessment} mood={mood} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { height: sizes.hero },
  words: { gap: space.sm, padding: space.snug },
});

export default RecipeHero;
