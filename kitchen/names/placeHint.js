import { foldText } from './foldText.js';

const FROZEN =
  /\b(?:frozen|frzn?|fzn|iqf|surg(?:ele+s?)?|congele+s?|(?:ultra)?congelad[oa]s?)\b|冷凍|れいとう|ふろーずん|냉동|[冷速急][冻凍]|冰冻|(?:^|\s)[冻凍](?![干乾りら結頂顶])/;
const NOT_FROZEN =
  /\b(?:never|not|previously|jamais|non|no|sin) (?:frozen|surg|congel)|解凍|해동|解冻|非冷冻/;

/** 'freezer' if the name says that the food is frozen, or else null. */
export const placeHintOf = (text) => {
  const folded = foldText(text);
  return FROZEN.test(folded) && !NOT_FROZEN.test(folded) ? 'freezer' : null;
};
