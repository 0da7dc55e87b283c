import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, tones } from '../../constants/tokens';
import { pictureAddress } from '../../store/pictures';
import Icon from '../common/Icon';

/** A recipe's picture. The icon behind it shows while it loads, or with no network. */
const RecipePicture = ({ recipe, style }) => (
  <View style={[layout.centred, styles.frame, style]}>
    <Icon name="restaurant" colour={palette.green} />
    <Image
      accessibilityLabel=""
      source={pictureAddress(recipe)}
      recyclingKey={recipe.id}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: tones.good.ground },
});

export default RecipePicture;
