import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, shadows, sizes } from '../../constants/tokens';
import Icon from './Icon';
import { memoControl } from './memoControl';
import Touchable from './Touchable';

/** `kind` is 'bare', 'soft' (white, on the backdrop) or 'primary'. `label` is its accessible name. */
const IconButton = ({ icon, kind = 'bare', colour, ...props }) => (
  <Touchable style={[layout.centred, styles.button, styles[kind]]} {...props}>
    <Icon name={icon} colour={colour} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, borderRadius: corners.round },
  soft: { backgroundColor: palette.white, boxShadow: shadows.soft },
  primary: { backgroundColor: palette.green, boxShadow: shadows.green },
});

export default memoControl(IconButton);
