import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../store/connection';
import { searchRecipes, sortResults } from '../store/search';
import { useWords } from './useWords';

/** Searches as the cook types. The last results stay until the next ones come. */
export const useRecipeSearch = (query, mode, { stock, assess }) => {
  const { language } = useWords();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState(null);
  const question = [query, mode, language, attempt].join('\n');
  if (!query && answer) setAnswer(null);

  useEffect(() => {
    if (!query) return undefined;
    const request = new AbortController();
    searchRecipes(query, mode, language, request.signal).then((reply) => {
      if (!request.signal.aborted) setAnswer({ question, ...reply });
    });
    return () => request.abort();
  }, [query, mode, language, question, online]);

  const found = answer?.data;
  return {
    results: useMemo(
      () => found && sortResults(found.recipes, stock, assess),
      [found, stock, assess],
    ),
    nearSpellings: found?.nearSpellings ?? [],
    isSearching: query !== '' && answer?.question !== question,
    hasFailed: answer?.ok === false && answer.question === question,
    retry: () => setAttempt(attempt + 1),
  };
};
