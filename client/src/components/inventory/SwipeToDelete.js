import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { corners, palette, sizes, space, tones } from '../../constants/tokens';
import Icon from '../common/Icon';

const createSwipe = (shift, touch, onSwiped) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-space.md)
    .failOffsetY([-space.snug, space.snug])
    .onBegin(touch.begin)
    .onFinalize(touch.end)
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(async ({ translationX }, isFinished) => {
      // The list recycles a deleted row for another item, which must not inherit the swipe.
      const isGone = isFinished && translationX < -sizes.swipe && (await onSwiped());
      shift.set(isGone ? 0 : withTiming(0));
    });

/**
 * A list's row, in `style`, that a swipe to the left deletes. `children(isSwiped)` renders its
 * content: with a mouse, the end of a swipe is also a click, which the row ignores by asking.
 * `touch` is told when a finger lands and lifts.
 */
const SwipeToDelete = ({ testID, style, touch, onDelete, children }) => {
  const shift = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = useMemo(() => createSwipe(shift, touch, onDelete), [shift, touch, onDelete]);

  return (
    <>
      {underlay}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View testID={testID} style={[style, styles.row, position]}>
          {children(() => shift.get() !== 0)}
        </Animated.View>
      </GestureDetector>
    </>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: space.sm, borderRadius: corners.md, backgroundColor: palette.white },
  underlay: {
    position: 'absolute',
    inset: sizes.line,
    marginBottom: space.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    borderRadius: corners.md,
    backgroundColor: tones.bad.ground,
  },
});

const underlay = (
  <View style={styles.underlay}>
    <Icon name="trash" colour={tones.bad.text} />
  </View>
);

export default SwipeToDelete;
