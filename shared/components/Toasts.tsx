import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '@/lib/i18n';
import { corner, lettering, useScheme } from '@/theme';

export function toast(message: string) {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts() {
  const scheme = useScheme();
  return (
    <FlashMessage
      position="top"
      floating
      duration={3000}
      animated={!useReducedMotion()}
      statusBarHeight={useSafeAreaInsets().top}
      style={[styles.toast, { backgroundColor: scheme.text }]}
      titleStyle={[styles.text, { color: scheme.canvasBottom, writingDirection: useDirection() }]}
    />
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: corner.control },
  // The library's own line height would clip tall scripts.
  text: { ...lettering.strong, lineHeight: 28 },
});
