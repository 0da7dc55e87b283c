import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';

/** One row of chips that scrolls sideways, out to the edges of its padded parent. */
const ChipStrip = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
});

export default ChipStrip;
