import { LIMITS, foodName } from '@meal-planner/kitchen';
import { useState } from 'react';
import { useWords } from './useWords';

const LAST_WORDS = /[^,;，、]*$/;

/** What is being searched for: tapped `terms`, each `{ name, query }`, and typed `text`. */
export const useSearchQuery = (firstCode) => {
  const { language } = useWords();
  const [mode, setMode] = useState('ingredient');
  const [text, setText] = useState('');
  const [terms, setTerms] = useState(
    firstCode ? [{ name: foodName(firstCode, language), query: firstCode }] : [],
  );

  return {
    mode,
    setMode,
    text,
    setText,
    terms,
    lastWords: LAST_WORDS.exec(text)[0].trim(),
    query: [...terms.map(({ query }) => query), text.trim()]
      .filter(Boolean)
      .join(', ')
      .slice(0, LIMITS.queryLength),
    /** The term takes the place of the words that were being typed. */
    addTerm: (term) => {
      setTerms([...terms, term]);
      setText(text.replace(LAST_WORDS, ''));
    },
    dropTerm: (term) => setTerms(terms.filter((other) => other !== term)),
  };
};
