import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, shadows, sizes, space, tones } from '../../constants/tokens';
import Icon from './Icon';
import { memoControl } from './memoControl';
import Touchable from './Touchable';
import Words from './Words';

const TEXT_COLOURS = {
  primary: palette.ink,
  secondary: palette.ink,
  danger: tones.bad.text,
  quiet: palette.deepGreen,
};

const Button = ({ title, label = title, icon, kind = 'primary', style, ...props }) => (
  <Touchable label={label} style={[styles.button, styles[kind], style]} {...props}>
    {icon && (
      <Icon
        name={icon}
        size={kind === 'quiet' ? sizes.smallIcon : sizes.icon}
        colour={TEXT_COLOURS[kind]}
      />
    )}
    <Words variant="label" centred colour={TEXT_COLOURS[kind]} style={layout.shrink}>
      {title}
    </Words>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderRadius: corners.sm,
  },
  primary: { backgroundColor: palette.green, boxShadow: shadows.green },
  secondary: {
    backgroundColor: palette.white,
    borderWidth: sizes.line,
    borderColor: palette.outline,
  },
  danger: { backgroundColor: tones.bad.ground },
  quiet: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
});

export default memoControl(Button);
