import { Text, type TextProps } from 'react-native';
import { useDirection } from '@/lib/i18n';
import { lettering, useScheme, type Ink, type Lettering } from '@/theme';

type Props = TextProps & { kind?: Lettering; ink?: Ink; centred?: boolean };

/** Interface text, in the system font. */
export function Copy({ kind = 'body', ink = 'text', centred, style, ...rest }: Props) {
  const scheme = useScheme();
  const writingDirection = useDirection();
  const textAlign = centred ? 'center' : 'auto';
  return (
    <Text
      style={[
        lettering[kind],
        { color: scheme[ink], writingDirection, textAlign, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...rest}
    />
  );
}
