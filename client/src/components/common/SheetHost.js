import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { corners, durations, palette, sizes, space } from '../../constants/tokens';
import { useBackKey } from '../../hooks/useBackKey';
import { useIdleValue } from '../../hooks/useIdleValue';
import { useWords } from '../../hooks/useWords';
import { closeSheet, useSheet } from '../../store/sheet';
import IconButton from './IconButton';

const DRAG_TO_CLOSE = 80;

const Sheet = ({ children }) => {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(space.xxl);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: durations.slide })), [drop]);
  useBackKey(closeSheet);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(space.sm)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) =>
          translationY > DRAG_TO_CLOSE ? closeSheet() : drop.set(withTiming(0)),
        ),
    [drop],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={styles.scrim} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={t('common.sheet')}
        style={[styles.sheet, position]}
      >
        <GestureDetector gesture={drag}>
          <View style={[layout.centred, styles.grip]}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {children}
        </ScrollView>
        <View style={styles.close}>
          <IconButton
            icon="close"
            colour={palette.muted}
            label={t('common.close')}
            onPress={closeSheet}
          />
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

/** Shows the sheet that `openSheet` asked for, over its children. */
const SheetHost = ({ children }) => {
  const sheet = useSheet((state) => state.sheet);
  const isOpen = sheet !== null;
  // Going inert restyles the whole page, so it waits until the sheet is up.
  const isInert = useIdleValue(isOpen, !isOpen, durations.slide);
  return (
    <>
      <View aria-hidden={isOpen} inert={isInert} style={layout.fill}>
        {children}
      </View>
      {sheet && (
        <Sheet key={sheet.key}>
          <sheet.Content {...sheet.props} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.white,
  },
  grip: { height: sizes.touch },
  handle: { ...sizes.handle, borderRadius: corners.round, backgroundColor: palette.track },
  content: { gap: space.snug, paddingHorizontal: space.md },
  close: { position: 'absolute', top: space.xs, right: space.snug },
});

export default SheetHost;
