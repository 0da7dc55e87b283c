import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../constants/layout';
import { corners, durations, palette, shadows, sizes, space, tones } from '../../constants/tokens';
import { hideToast, useToast } from '../../store/toast';
import Button from './Button';
import Words from './Words';

// It keeps clear of the header's buttons on both sides, and lets taps through.
const SIDE = sizes.touch + space.lg;

const ToastHost = () => {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const staysLong = toast.action || toast.tone === 'bad';
    const timer = setTimeout(hideToast, staysLong ? durations.toastWithAction : durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = () => {
    hideToast();
    return toast.action.run();
  };
  return (
    <View style={[styles.frame, { top: insets.top + space.xs }]}>
      <View
        role="alert"
        aria-label={toast.message}
        style={[layout.row, styles.toast, { borderLeftColor: tones[toast.tone].accent }]}
      >
        <Words variant="small" style={styles.message}>
          {toast.message}
        </Words>
        {toast.action && <Button kind="quiet" title={toast.action.label} onPress={act} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SIDE,
    right: SIDE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    gap: 0,
    paddingHorizontal: space.sm,
    borderRadius: corners.md,
    borderLeftWidth: sizes.edge,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
  message: { flexGrow: 1, flexBasis: '55%', padding: space.xs },
});

export default ToastHost;
