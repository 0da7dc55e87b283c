import { LIMITS } from '@meal-planner/kitchen/terms.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { fieldStyles } from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ label, placeholder = label, value, onChangeText, ...props }) => {
  const t = useWords();
  return (
    <View style={[layout.row, styles.box]}>
      <Icon name="search" colour={palette.muted} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.queryLength}
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.text, styles.input]}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          colour={palette.muted}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.snug,
    borderRadius: corners.xl,
    borderWidth: sizes.line,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touch, outlineStyle: 'solid', outlineWidth: 0 },
});

export default SearchField;
