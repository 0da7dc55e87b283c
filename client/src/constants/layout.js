import { StyleSheet } from 'react-native';
import { space } from './tokens';

/** The few arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  tightStack: { gap: space.xs },
  stack: { gap: space.sm },
  looseStack: { gap: space.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  gutter: { paddingHorizontal: space.md },
  listContent: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
