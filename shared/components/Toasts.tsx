import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '@/lib/i18n';
import { corner, lettering, space, TOUCH_SIZE, useScheme } from '@/theme';

export function toast(message: string) {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts appear below the title bar, and taps go through them. */
export function Toasts() {
  const scheme = useScheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <FlashMessage
        position="top"
        floating
        duration={3000}
        animated={!useReducedMotion()}
        statusBarHeight={useSafeAreaInsets().top + TOUCH_SIZE + space.hair}
        style={[styles.toast, { backgroundColor: scheme.text }]}
        titleStyle={[styles.text, { color: scheme.canvasBottom, writingDirection: useDirection() }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  toast: { borderRadius: corner.control },
  // The library's own line height would clip tall scripts.
  text: { ...lettering.strong, lineHeight: 28 },
});
