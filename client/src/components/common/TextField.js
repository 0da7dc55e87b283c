import { StyleSheet, TextInput } from 'react-native';
import { palette, space } from '../../constants/tokens';
import FieldFrame, { fieldStyles } from './FieldFrame';

const TextField = ({ label, error, style, ...props }) => (
  <FieldFrame label={label} error={error} style={style}>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={palette.muted}
      style={[fieldStyles.box, fieldStyles.text, styles.input, error && fieldStyles.faulty]}
      {...props}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  input: { paddingVertical: space.snug },
});

export default TextField;
