import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { formatsFor } from './formats';
import type { Direction } from './languages';

export { createI18n } from './createI18n';

export const DirectionContext = createContext<Direction>('ltr');

/** The way that the interface reads, whatever the phone's own direction is. */
export const useDirection = () => useContext(DirectionContext);

export function useFormats() {
  const { t, i18n } = useTranslation();
  return formatsFor(i18n.language, t);
}
