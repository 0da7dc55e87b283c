import { recipesOfRow } from '@meal-planner/kitchen';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { markBought } from '../../store/shopping';
import { listedNameOf, quantityTextOf } from '../../utils/listWording';
import { joinFacts } from '../../utils/wording';
import CheckRow from '../common/CheckRow';
import IconButton from '../common/IconButton';
import Words from '../common/Words';
import { takeOffList } from './listActions';

const ListRow = ({ row }) => {
  const t = useWords();
  const name = listedNameOf(row, t.language);
  const amount = quantityTextOf(row, t.language);
  const origin = joinFacts(recipesOfRow(row).map(({ title }) => title));
  return (
    <View testID="list-row" style={styles.row}>
      <CheckRow
        label={joinFacts([name, amount, origin])}
        checked={row.bought}
        onChange={(bought) => markBought(row.id, bought)}
        style={styles.main}
      >
        <View style={layout.row}>
          <Words
            variant="strong"
            muted={row.bought}
            style={[styles.name, row.bought && styles.struck]}
          >
            {name}
          </Words>
          <Words variant="label" muted style={layout.shrink}>
            {amount}
          </Words>
        </View>
        {origin !== '' && (
          <Words variant="small" muted>
            {origin}
          </Words>
        )}
      </CheckRow>
      <IconButton
        icon="close"
        colour={palette.muted}
        label={t('list.removeNamed', { name })}
        onPress={() => takeOffList(row.id, name)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.xs,
    borderRadius: corners.md,
    backgroundColor: palette.white,
  },
  main: { flex: 1, paddingLeft: space.snug, paddingVertical: space.snug },
  name: { flex: 1, minWidth: '50%' },
  struck: { textDecorationLine: 'line-through' },
});

export default memo(ListRow);
