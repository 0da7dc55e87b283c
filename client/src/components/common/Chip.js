import { StyleSheet } from 'react-native';
import { layout } from '../../constants/layout';
import { borderIn, groundOf } from '../../constants/paints';
import { corners, palette, sizes, space, tones } from '../../constants/tokens';
import Icon from './Icon';
import { memoControl } from './memoControl';
import Touchable from './Touchable';
import Words from './Words';

/** With `selected` true or false it is a choice, ticked when chosen; without, a small button. */
const Chip = ({ title, label = title, selected, icon, leading, tone, role, ...props }) => {
  const isChoice = selected !== undefined;
  const look = selected ? tones.good : tones[tone];
  const colour = look?.text ?? palette.ink;
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Touchable
      label={label}
      role={role ?? (isChoice ? 'checkbox' : 'button')}
      aria-checked={selected}
      style={[styles.chip, look && [groundOf(look.ground), borderIn(look.accent)]]}
      {...props}
    >
      {leading}
      {shownIcon && <Icon name={shownIcon} size={sizes.smallIcon} colour={colour} />}
      <Words variant="label" colour={colour} style={layout.shrink}>
        {title}
      </Words>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.snug,
    borderRadius: corners.xl,
    borderWidth: sizes.border,
    borderColor: palette.track,
    backgroundColor: palette.white,
  },
});

export default memoControl(Chip);
