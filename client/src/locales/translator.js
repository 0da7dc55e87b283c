import { I18n } from 'i18n-js';
import en from './en';
import es from './es';
import fr from './fr';
import ja from './ja';
import ko from './ko';
import zhHans from './zh-Hans';

const i18n = new I18n({ en, fr, es, ja, ko, 'zh-Hans': zhHans });

const PLURALS = {
  en: (count) => count === 1,
  es: (count) => count === 1,
  fr: (count) => count < 2,
};

const translators = new Map();

/** The `t(key, values)` of a language. It carries that language as `t.language`. */
export const translatorFor = (language) => {
  if (!translators.has(language)) {
    i18n.pluralization.register(language, (_, count) =>
      PLURALS[language]?.(count) ? ['one', 'other'] : ['other'],
    );
    const fixedWords = new Map();
    const translate = (key, values) => {
      if (values) return i18n.t(key, { ...values, locale: language });
      if (!fixedWords.has(key)) fixedWords.set(key, i18n.t(key, { locale: language }));
      return fixedWords.get(key);
    };
    translators.set(language, Object.assign(translate, { language }));
  }
  return translators.get(language);
};
