import { Pressable } from 'react-native';
import { feedback } from '../../constants/tokens';
import { useSinglePress } from '../../hooks/useSinglePress';

/** Whatever can be tapped. It shows the press, and waits for an async `onPress` before the next. */
const Touchable = ({ onPress, label, role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={useSinglePress(onPress)}
    style={({ pressed }) => [style, pressed && feedback.pressed, disabled && feedback.disabled]}
    {...props}
  />
);

export default Touchable;
