import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useScheme } from '@/theme';

// Android draws a tint where iOS draws a blur, so there the fill has to hide what is behind.
const FILL_OPACITY = Platform.OS === 'android' ? 0.96 : 0.74;

/** A blurred surface, for the tab bar, sheets and the flashcard. */
export function Frost({ style, children, ...rest }: ViewProps) {
  const scheme = useScheme();
  return (
    <View style={[styles.frame, { borderColor: scheme.edge }, style]} {...rest}>
      <BlurView
        intensity={50}
        tint={scheme.isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: scheme.raised, opacity: FILL_OPACITY }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth },
});
