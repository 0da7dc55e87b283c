import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';

/**
 * One row of chips that scrolls sideways, out to the edges of its padded parent. One that comes
 * and goes is quicker put away than mounted anew.
 */
const ChipStrip = ({ isPutAway, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.strip, isPutAway && styles.putAway]}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  putAway: { display: 'none' },
  chips: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
});

export default ChipStrip;
