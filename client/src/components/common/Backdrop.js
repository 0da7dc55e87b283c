import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { corners, palette, sizes } from '../../constants/tokens';

const CIRCLE_PLACES = [
  { top: '-12%', right: '-30%' },
  { bottom: '-20%', left: '-35%' },
  { top: '35%', right: '-25%' },
];

const circles = CIRCLE_PLACES.map((place, at) => ({
  ...place,
  width: sizes.circles[at],
  height: sizes.circles[at],
  backgroundColor: palette.circles[at],
}));

const Backdrop = ({ children }) => (
  <View style={styles.page}>
    {decoration}
    {children}
  </View>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: corners.round },
});

const decoration = (
  <LinearGradient
    colors={palette.backdrop}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={styles.decoration}
  >
    {circles.map((circle) => (
      <View key={circle.width} style={[styles.circle, circle]} />
    ))}
  </LinearGradient>
);

export default Backdrop;
