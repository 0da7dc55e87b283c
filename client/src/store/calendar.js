import { languageOfTag } from '@meal-planner/kitchen';
import { getLocales } from 'expo-localization';
import { formatDay } from '../utils/formatDay';
import { rememberLast } from '../utils/rememberLast';
import { currentDay } from './clock';

// 2/3 is in March in Britain and in February in America, so the phone's region decides.
const dateOrderOf = rememberLast((language) => {
  const tags = getLocales().map(({ languageTag }) => languageTag);
  const tag = tags.find((each) => languageOfTag(each) === language) ?? language;
  const sample = formatDay('2033-11-22', tag, 'digits');
  if (sample.startsWith('22')) return 'dmy';
  return sample.startsWith('11') ? 'mdy' : 'ymd';
});

/** What `readEntry` needs to read the dates in a typed line. */
export const currentCalendar = (language) => ({
  today: currentDay(),
  order: dateOrderOf(language),
});
