import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { useDirection } from '@/lib/i18n';
import { useScheme, type Ink } from '@/theme';

export type GlyphName = ComponentProps<typeof Feather>['name'];

const POINTING: GlyphName[] = ['arrow-left', 'chevron-right', 'corner-up-left', 'send'];

type Props = { name: GlyphName; size?: number; ink?: Ink };

/** An icon. Those that point along the line of reading turn with it. */
export function Glyph({ name, size = 20, ink = 'text' }: Props) {
  const scheme = useScheme();
  const isMirrored = useDirection() === 'rtl' && POINTING.includes(name);
  return (
    <Feather
      name={name}
      size={size}
      color={scheme[ink]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
      aria-hidden
    />
  );
}
