import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useScheme } from '@/theme';

/** The gradient behind every screen, with a lantern's glow above. */
export function Backdrop() {
  const scheme = useScheme();
  const glowId = useId();
  return (
    <LinearGradient
      colors={[scheme.canvasTop, scheme.canvasBottom]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height={320}>
        <Defs>
          <RadialGradient id={glowId} cx="50%" cy="0%" r="85%">
            <Stop offset="0" stopColor={scheme.glow} stopOpacity={0.13} />
            <Stop offset="1" stopColor={scheme.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
    </LinearGradient>
  );
}
