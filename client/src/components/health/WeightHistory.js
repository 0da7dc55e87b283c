import { dayOf } from '@meal-planner/kitchen';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { sizes, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useRecords } from '../../store/tables';
import { showUndoToast } from '../../store/toast';
import { removeWeight } from '../../store/weights';
import { formatDay } from '../../utils/formatDay';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import RowList from '../common/RowList';
import Words from '../common/Words';
import { weightInWords } from './weightInWords';

const WeightRow = ({ entry, canEdit }) => {
  const t = useWords();
  const weight = weightInWords(t, entry.kg);
  const day = formatDay(dayOf(new Date(entry.measuredAt)), t.language, 'year');
  const remove = async () => {
    const saved = await removeWeight(entry.id);
    if (saved) showUndoToast(t('health.weight.deleted'), saved);
  };
  return (
    <Card testID="weight-row" style={[layout.row, styles.row]}>
      <Words variant="strong" style={layout.fill}>
        {weight}
      </Words>
      <Words variant="small" muted style={layout.shrink}>
        {day}
      </Words>
      {canEdit && (
        <IconButton
          icon="trash-outline"
          colour={tones.bad.text}
          label={t('health.weight.deleteNamed', { weight, day })}
          onPress={remove}
        />
      )}
    </Card>
  );
};

/** Every weight entered, newest first. Its children scroll above it. */
const WeightHistory = ({ canEdit, children }) => {
  const t = useWords();
  const weights = useRecords('weights');
  const entries = useMemo(
    () => [...weights].sort((a, b) => (a.measuredAt > b.measuredAt ? -1 : 1)),
    [weights],
  );
  return (
    <RowList
      data={entries}
      renderItem={({ item }) => <WeightRow entry={item} canEdit={canEdit} />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          {children}
          {entries.length > 0 && (
            <Words variant="section" style={styles.heading}>
              {t('health.weight.history')}
            </Words>
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
  row: { minHeight: sizes.button, marginTop: space.sm, paddingVertical: space.xs },
});

export default WeightHistory;
