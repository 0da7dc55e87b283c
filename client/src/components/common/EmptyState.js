import { StyleSheet } from 'react-native';
import { palette, space } from '../../constants/tokens';
import Card from './Card';
import Icon from './Icon';
import Words from './Words';

/** Says why there is nothing to show. Its children are what to do next. */
const EmptyState = ({ icon, title, message, children }) => (
  <Card style={styles.card}>
    <Words centred>
      <Icon name={icon} size={space.xl} colour={palette.green} />
    </Words>
    <Words variant="strong" centred>
      {title}
    </Words>
    {message && (
      <Words muted centred>
        {message}
      </Words>
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg },
});

export default EmptyState;
