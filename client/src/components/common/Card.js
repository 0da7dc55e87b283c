import { StyleSheet, View } from 'react-native';
import { corners, palette, shadows, sizes, space } from '../../constants/tokens';
import Words from './Words';

/** `kind` is 'soft', 'frosted' or 'outlined' (for recipes and charts). */
const Card = ({ kind = 'soft', title, style, children, ...props }) => (
  <View style={[styles.card, styles[kind], style]} {...props}>
    {title && <Words variant="section">{title}</Words>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.snug,
    borderRadius: corners.lg,
    backgroundColor: palette.white,
  },
  soft: { boxShadow: shadows.soft },
  frosted: { backgroundColor: palette.frost, borderRadius: corners.xl },
  outlined: {
    padding: space.snug,
    gap: space.sm,
    marginRight: sizes.edge,
    marginBottom: sizes.edge,
    borderRadius: corners.md,
    borderWidth: sizes.border,
    borderColor: palette.ink,
    boxShadow: shadows.solid,
  },
});

export default Card;
