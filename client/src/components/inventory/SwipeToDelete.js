import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { corners, sizes, space, tones } from '../../constants/tokens';
import Icon from '../common/Icon';

const createSwipe = (shift, onSwiped) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-space.md)
    .failOffsetY([-space.snug, space.snug])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(async ({ translationX }, isFinished) => {
      // The list recycles a deleted row for another item, which must not inherit the swipe.
      const isGone = isFinished && translationX < -sizes.swipe && (await onSwiped());
      shift.set(isGone ? 0 : withTiming(0));
    });

/**
 * Deletes on a swipe to the left. `children(isSwiped)` renders the row: with a mouse, the end of
 * a swipe is also a click, which the row ignores by asking.
 */
const SwipeToDelete = ({ id, onDelete, children }) => {
  const shift = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = useMemo(() => createSwipe(shift, () => onDelete(id)), [shift, onDelete, id]);

  return (
    <View>
      <View style={styles.underlay}>
        <Icon name="trash" colour={tones.bad.text} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={position}>{children(() => shift.get() !== 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    inset: sizes.line,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    borderRadius: corners.md,
    backgroundColor: tones.bad.ground,
  },
});

export default SwipeToDelete;
