import { StyleSheet } from 'react-native';
import { palette, space } from '../../constants/tokens';
import Words from './Words';

/** The heading over a group of rows, on the backdrop. */
const ListHead = ({ title }) => (
  <Words testID="list-head" variant="section" colour={palette.deepGreen} style={styles.head}>
    {title}
  </Words>
);

const styles = StyleSheet.create({
  head: { paddingTop: space.snug, paddingBottom: space.sm },
});

export default ListHead;
