import { useColorScheme } from 'react-native';
import { dark, light } from './schemes';

export { wash, type Ink, type Scheme } from './schemes';

export const useScheme = () => (useColorScheme() === 'dark' ? dark : light);

export const space = { hair: 4, tight: 8, snug: 12, base: 16, roomy: 20, vast: 36 } as const;

export const corner = { chip: 6, control: 12, pane: 16, sheet: 28, flashcard: 36 } as const;

export const TOUCH_SIZE = 44;

/** Past this font scale, things that sit side by side take more rows. */
export const LARGE_TEXT = 1.25;

/** In milliseconds. Reanimated skips these animations under Reduce Motion. */
export const tempo = { appear: 180, turn: 240 } as const;

// No line heights, letter spacing or capitals: they clip or break Burmese, Khmer, Tamil and Arabic.
export const lettering = {
  figure: { fontSize: 38, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  note: { fontSize: 14, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  tiny: { fontSize: 12, fontWeight: '500' },
} as const;
export type Lettering = keyof typeof lettering;
