import { commonFoodsOf, foodName } from '@meal-planner/kitchen';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { draftOfOffer } from '../../store/drafts';
import { addItems, removeItems } from '../../store/inventory';
import { capitalised } from '../../utils/wording';
import FoodArt from '../common/FoodArt';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Words from '../common/Words';

/** Stocks an empty kitchen: a tap adds a food, and another takes it out again. */
const CommonFoodsGrid = ({ items, onTap }) => {
  const t = useWords();
  return (
    <View style={styles.grid}>
      {commonFoodsOf(t.language).map((code) => {
        const name = capitalised(foodName(code, t.language));
        const held = items.find(({ ingredientCode }) => ingredientCode === code);
        const toggle = () => {
          onTap();
          return held
            ? removeItems([held.id])
            : addItems([draftOfOffer({ name, code }, t.language)]);
        };
        return (
          <Touchable
            key={code}
            role="checkbox"
            aria-checked={Boolean(held)}
            label={name}
            onPress={toggle}
            style={[layout.centred, styles.tile, held && styles.held]}
          >
            <FoodArt code={code} />
            <Words variant="badge" centred>
              {name}
            </Words>
            {held && (
              <View style={styles.tick}>
                <Icon name="checkmark-circle" size={sizes.smallIcon} colour={tones.good.text} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: sizes.tile,
    minHeight: sizes.tile,
    gap: space.hair,
    paddingVertical: space.xs,
    borderRadius: corners.md,
    borderWidth: sizes.border,
    borderColor: palette.white,
    backgroundColor: palette.white,
  },
  held: { borderColor: palette.green, backgroundColor: tones.good.ground },
  tick: { position: 'absolute', top: space.hair, right: space.xs },
});

export default CommonFoodsGrid;
