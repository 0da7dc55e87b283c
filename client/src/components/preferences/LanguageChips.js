import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import languageNames from '../../locales/languageNames';
import { chooseLanguage } from '../../store/device';
import Chip from '../common/Chip';

const LanguageChips = () => {
  const t = useWords();
  return (
    <View role="radiogroup" aria-label={t('preferences.language')} style={layout.wrap}>
      {Object.entries(languageNames).map(([language, name]) => (
        <Chip
          key={language}
          role="radio"
          title={name}
          selected={language === t.language}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </View>
  );
};

export default LanguageChips;
