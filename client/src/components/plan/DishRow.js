import { StyleSheet } from 'react-native';
import { corners, sizes } from '../../constants/tokens';
import ActionRow from '../common/ActionRow';
import RecipePicture from '../recipe/RecipePicture';

const DishRow = ({ recipe, ...props }) => (
  <ActionRow
    testID="plan-dish"
    leading={<RecipePicture recipe={recipe} style={styles.picture} />}
    title={recipe.title}
    {...props}
  />
);

const styles = StyleSheet.create({
  picture: { width: sizes.button, height: sizes.button, borderRadius: corners.sm },
});

export default DishRow;
