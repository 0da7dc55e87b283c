import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { groundOf } from '../../constants/paints';
import { corners, sizes, tones } from '../../constants/tokens';
import Icon from './Icon';

const RoundIcon = ({ icon, tone = 'good' }) => (
  <View style={[layout.centred, styles.disc, groundOf(tones[tone].ground)]}>
    <Icon name={icon} size={sizes.smallIcon} colour={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  disc: { width: sizes.art, height: sizes.art, borderRadius: corners.round },
});

export default RoundIcon;
