// Each in its own language, so that anyone can find theirs.
export default {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};
