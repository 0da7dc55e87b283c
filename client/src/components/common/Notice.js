import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { groundOf } from '../../constants/paints';
import { corners, sizes, space, tones } from '../../constants/tokens';
import Icon from './Icon';
import Words from './Words';

/** A tinted line that says how things stand. Its children are what can be done about it. */
const Notice = ({ message, tone = 'info', icon = 'information-circle', children }) => (
  <View role="status" style={[styles.notice, groundOf(tones[tone].ground)]}>
    <View style={[layout.row, styles.message]}>
      <Icon name={icon} colour={tones[tone].text} />
      <Words variant="small" colour={tones[tone].text} style={layout.fill}>
        {message}
      </Words>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.snug,
    borderRadius: corners.sm,
  },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: space.sm },
});

export default Notice;
