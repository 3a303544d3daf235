import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../store/toastStore';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';

const APPEARANCE_BY_TYPE = {
  success: { icon: 'check-circle', color: TONES.green.border, durationMs: 3000 },
  info: { icon: 'information', color: TONES.blue.border, durationMs: 5000 },
  error: { icon: 'alert-circle', color: TONES.red.border, durationMs: 6000 },
};

// Clears the tab bar, an action bar and the chat input.
const BOTTOM_OFFSET = 88;

/** Renders the latest `showToast` call, above the keyboard. Mounted once, by the root layout. */
export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, APPEARANCE_BY_TYPE[toast.type].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = APPEARANCE_BY_TYPE[toast.type];

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View role="status" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text color={COLORS.onPrimary} style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md + 2,
    borderRadius: RADII.control,
    backgroundColor: COLORS.text,
    ...SHADOWS.floating,
  },
  message: { flex: 1 },
});
