import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '@/theme';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is down. */
export function Tap({ role = 'button', style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      // VoiceOver has no word for a tab, and would say nothing.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.4 },
      ]}
      {...rest}
    />
  );
}
