import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, sizes, space } from '../../constants/tokens';
import Icon from './Icon';
import { memoControl } from './memoControl';
import RoundIcon from './RoundIcon';
import Touchable from './Touchable';
import Words from './Words';

/** A menu row: a round icon (or `leading`), a title, and a `detail` under it. */
const ActionRow = ({ icon, tone, leading, title, detail, ...props }) => (
  <Touchable label={detail ? `${title}, ${detail}` : title} style={styles.row} {...props}>
    {leading ?? <RoundIcon icon={icon} tone={tone} />}
    <View style={layout.fill}>
      <Words variant="label">{title}</Words>
      {detail && (
        <Words variant="small" muted>
          {detail}
        </Words>
      )}
    </View>
    <Icon name="chevron-forward" size={sizes.smallIcon} colour={palette.muted} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.snug },
});

export default memoControl(ActionRow);
