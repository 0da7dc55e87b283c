import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import Chip from '../common/Chip';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import RowList from '../common/RowList';
import Words from '../common/Words';
import DishCard from '../recipe/DishCard';

const idOf = ({ recipe }) => recipe.id;
const renderCard = ({ item }) => (
  <View style={styles.spaced}>
    <DishCard assessment={item} />
  </View>
);

const Counts = ({ results: { shown, hidden }, isSearching }) => {
  const t = useWords();
  const hiddenLines = Object.entries(hidden)
    .filter(([, count]) => count > 0)
    .map(([cause, count]) => t(`search.hidden.${cause}`, { count }));
  return (
    <View style={[layout.stack, styles.spaced]}>
      {shown.length > 0 && (
        <Words testID="result-count" variant="label" aria-live="polite" aria-busy={isSearching}>
          {t('search.found', { count: shown.length })}
        </Words>
      )}
      {hiddenLines.length > 0 && <Notice icon="eye-off-outline" message={hiddenLines.join('\n')} />}
    </View>
  );
};

const SearchResults = ({
  outcome: { results, nearSpellings, isSearching, hasFailed, retry },
  onRespell,
}) => {
  const t = useWords();
  const list = useRef(null);
  useEffect(() => {
    if (!isSearching) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching]);

  if (hasFailed) {
    return (
      <View style={layout.gutter}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('search.failed')}
          message={t('common.checkConnection')}
        >
          <Button title={t('common.retry')} onPress={retry} />
        </EmptyState>
      </View>
    );
  }
  if (!results)
    return <ActivityIndicator aria-label={t('search.searching')} color={palette.deepGreen} />;

  return (
    <RowList
      ref={list}
      data={results.shown}
      renderItem={renderCard}
      keyExtractor={idOf}
      ListHeaderComponent={<Counts results={results} isSearching={isSearching} />}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('search.nothing')}
          message={t(nearSpellings.length > 0 ? 'search.didYouMean' : 'search.tryOther')}
        >
          <View style={[layout.wrap, layout.centred]}>
            {nearSpellings.map((spelling) => (
              <Chip key={spelling} title={spelling} onPress={() => onRespell(spelling)} />
            ))}
          </View>
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.snug },
});

export default SearchResults;
