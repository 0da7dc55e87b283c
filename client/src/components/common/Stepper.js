import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import IconButton from './IconButton';
import Words from './Words';

const Stepper = ({ label, value, least, most, onChange }) => {
  const t = useWords();
  return (
    <View style={layout.row}>
      <Words variant="label" style={layout.fill}>
        {label}
      </Words>
      <IconButton
        icon="remove"
        kind="soft"
        label={t('common.less', { label })}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Words variant="strong" centred aria-live="polite" style={styles.value}>
        {value}
      </Words>
      <IconButton
        icon="add"
        kind="soft"
        label={t('common.more', { label })}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  value: { minWidth: space.lg },
});

export default Stepper;
