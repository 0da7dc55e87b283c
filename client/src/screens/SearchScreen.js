import Page from '../components/common/Page';
import SearchHeader from '../components/search/SearchHeader';
import SearchResults from '../components/search/SearchResults';
import SearchStarters from '../components/search/SearchStarters';
import { useAssessor } from '../hooks/useAssessor';
import { useRecipeSearch } from '../hooks/useRecipeSearch';
import { useSearchQuery } from '../hooks/useSearchQuery';
import { useWords } from '../hooks/useWords';
import { goBack } from '../utils/navigate';

const SearchScreen = ({ route }) => {
  const t = useWords();
  const kitchen = useAssessor();
  const search = useSearchQuery(route.params?.code);
  const outcome = useRecipeSearch(search.query, search.mode, kitchen);
  return (
    <Page hasList title={t('search.title')} onBack={goBack}>
      <SearchHeader search={search} stock={kitchen.stock} autoFocus={!route.params?.code} />
      {search.query ? (
        <SearchResults outcome={outcome} onRespell={search.setText} />
      ) : (
        <SearchStarters mode={search.mode} stock={kitchen.stock} onPick={search.addTerm} />
      )}
    </Page>
  );
};

export default SearchScreen;
