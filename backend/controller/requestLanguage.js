import { languageOfTag } from '../../kitchen/index.js';

const weightOf = (range) => Number(/;\s*q=([\d.]+)/.exec(range)?.[1] ?? 1);

/** The most wanted of our languages in `Accept-Language`, or English. */
export const requestLanguage = ({ headers }) =>
  (headers['accept-language'] ?? '')
    .split(',')
    .filter((range) => weightOf(range) > 0)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map(languageOfTag)
    .find(Boolean) ?? 'en';
