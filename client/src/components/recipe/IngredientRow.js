import { formatAmount } from '@meal-planner/kitchen';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, sizes, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { ingredientName, shortfallInWords } from '../../utils/whyWording';
import { capitalised, joinFacts } from '../../utils/wording';
import Button from '../common/Button';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Words from '../common/Words';
import { listIngredient, stockIngredient } from './ingredientActions';

const LOOKS = {
  stocked: { icon: 'checkmark-circle', tone: 'good' },
  standIn: { icon: 'swap-horizontal', tone: 'info' },
  short: { icon: 'remove-circle', tone: 'soon', isLacking: true },
  expired: { icon: 'alert-circle', tone: 'bad', isLacking: true },
  missing: { icon: 'close-circle-outline', tone: 'bad', isLacking: true },
  basic: { icon: 'checkmark-circle-outline', tone: 'plain' },
};

const IngredientRow = ({ recipe, line, isListed }) => {
  const t = useWords();
  const { ingredient, status, source } = line;
  const { icon, tone, isLacking } = LOOKS[status];
  const colour = tones[ingredient.optional && isLacking ? 'plain' : tone].text;
  const name = ingredientName(t, ingredient);
  const measure =
    formatAmount(ingredient.amount, ingredient.unit, t.language) || ingredient.measure;
  const note = joinFacts([
    t(`recipe.status.${status}`),
    source && source.relation !== 'same' && source.entry.item.name,
    line.lacking && shortfallInWords(t, line),
    ingredient.optional && t('common.optional'),
  ]);

  return (
    <View testID="ingredient" style={[layout.row, styles.row]}>
      <Icon name={icon} colour={colour} />
      <View style={layout.fill}>
        <Words variant="label">{joinFacts([capitalised(name), measure])}</Words>
        <Words variant="small" colour={colour}>
          {note}
        </Words>
      </View>
      {isLacking && (
        <Button
          kind="quiet"
          title={t('recipe.haveThis')}
          label={t('recipe.haveNamed', { name })}
          onPress={() => stockIngredient(ingredient)}
          style={styles.have}
        />
      )}
      {ingredient.code !== 'water' && (
        <IconButton
          icon={isListed ? 'cart' : 'cart-outline'}
          colour={isListed ? tones.good.text : palette.muted}
          label={t(isListed ? 'recipe.listedNamed' : 'recipe.listNamed', { name })}
          onPress={() => listIngredient(recipe, line)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, borderTopWidth: sizes.line, borderTopColor: palette.divider },
  have: { maxWidth: '35%' },
});

export default IngredientRow;
