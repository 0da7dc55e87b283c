// The words that stand around food names, by the part that each plays. `|` or a new line parts them.
//   plain    changes nothing: sizes, cuts, packaging, praise, brands
//   product  a kind of product or dish that the vocabulary lacks, whatever food is named beside it
//   nonfood  shows that the thing is not for people to eat
//   parts    a cut or a vague name that gives way to the food beside it: "salmon steak"
//   with, in, for   start a tail that is not the head; and, pause   join or part two names
//   without, free   rule out the word after, or before; flavour, use   demote the word before
//   state    says how the food keeps, and not what it is: see words/states.js
// The rest are the FORMS of words/foodRules.js.
import en from './words/en.js';
import es from './words/es.js';
import fr from './words/fr.js';
import ja from './words/ja.js';
import ko from './words/ko.js';
import { STATE_WORDS } from './words/states.js';
import zh from './words/zh.js';

// Last, so that a word which has another part to play keeps it.
const withStates = (roles, key) => ({
  ...roles,
  state: Object.values(STATE_WORDS).map((words) => words[key]).join('|'),
});

export default {
  en: withStates(en, 'en'),
  fr: withStates(fr, 'fr'),
  es: withStates(es, 'es'),
  ja: withStates(ja, 'ja'),
  ko: withStates(ko, 'ko'),
  'zh-Hans': withStates(zh, 'zh'),
};
