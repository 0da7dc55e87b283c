import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { withSectionHeads } from '../../store/shopping';
import EmptyState from '../common/EmptyState';
import ListHead from '../common/ListHead';
import RowList from '../common/RowList';
import ListRow from './ListRow';

const keyOf = (entry) => entry.id ?? entry;
const kindOf = (entry) => typeof entry;

const SectionHead = ({ section }) => <ListHead title={useWords()(`sections.${section}`)} />;

const renderEntry = ({ item }) =>
  typeof item === 'string' ? <SectionHead section={item} /> : <ListRow row={item} />;

const SectionedRows = ({ rows }) => {
  const t = useWords();
  const entries = useMemo(() => withSectionHeads(rows), [rows]);
  return (
    <RowList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState icon="cart-outline" title={t('list.empty')} message={t('list.emptyHint')} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  empty: { paddingTop: space.snug },
});

export default SectionedRows;
