import { router } from 'expo-router';

/** A card to edit, an entry to make a card of, or text to start a new card with. */
export type EditorParams = {
  id?: string;
  entryId?: string;
  hanzi?: string;
  romanTailo?: string;
  gloss?: string;
  notes?: string;
  source?: 'ai';
};

export const openEditor = (params: EditorParams = {}) =>
  router.navigate({ pathname: '/card', params });
