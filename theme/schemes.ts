/** A night market. */
export const dark = {
  isDark: true,
  canvasTop: '#14262B',
  canvasBottom: '#0B1619',
  glow: '#F4BF6A',
  pane: '#FFFFFF12',
  edge: '#FFFFFF24',
  fieldEdge: '#FFFFFF5C',
  /** Opaque, for what floats over other content. */
  raised: '#1F3439',
  scrim: '#000000A6',
  text: '#F3F1EA',
  quiet: '#B4C0BE',
  link: '#F4BF6A',
  danger: '#FF9C91',
  lantern: '#F4BF6A',
  onLantern: '#2A1C08',
  lanternWash: '#F4BF6A1F',
  again: '#FF9C91',
  hard: '#F8B877',
  good: '#96C5FA',
  easy: '#8AD9A9',
};

export type Scheme = typeof dark;
export type Ink = Exclude<keyof Scheme, 'isDark'>;

/** Rice paper. */
export const light: Scheme = {
  isDark: false,
  canvasTop: '#F7EFE2',
  canvasBottom: '#FAF5EC',
  glow: '#F4BF6A',
  pane: '#FFFFFFB8',
  edge: '#14211F24',
  fieldEdge: '#14211F78',
  raised: '#FFFDF8',
  scrim: '#14211F80',
  text: '#14211F',
  quiet: '#525E5B',
  link: '#A8442A',
  danger: '#AE221B',
  lantern: '#F4BF6A',
  onLantern: '#2A1C08',
  lanternWash: '#F4BF6A3D',
  again: '#AE221B',
  hard: '#8C4700',
  good: '#1B5799',
  easy: '#1B6637',
};

/** The faint ground under text of this ink. A link's is amber, so that it never reads as a warning. */
export const wash = (scheme: Scheme, ink: Ink) =>
  ink === 'link' ? scheme.lanternWash : `${scheme[ink]}1F`;
