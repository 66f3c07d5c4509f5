/** The family names that the bundled fonts are loaded under. */
export const FONTS = {
  hanzi: 'NotoSansTC_500Medium',
  rareHanzi: 'KitiRareHanzi',
  romanization: 'NotoSans_500Medium',
} as const;
