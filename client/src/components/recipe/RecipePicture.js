import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, tones } from '../../constants/tokens';
import { pictureAddress } from '../../store/pictures';
import Icon from '../common/Icon';
import Picture from '../common/Picture';

/** A recipe's picture. The icon behind it shows while it loads, or with no network. */
const RecipePicture = ({ recipe, style }) => (
  <View style={[layout.centred, styles.frame, style]}>
    <Icon name="restaurant" colour={palette.green} />
    <Picture key={recipe.id} source={pictureAddress(recipe)} style={StyleSheet.absoluteFill} />
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: tones.good.ground },
});

export default RecipePicture;
