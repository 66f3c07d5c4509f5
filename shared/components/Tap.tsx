import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is down. */
export function Tap({ style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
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
