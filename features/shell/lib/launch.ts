import type { i18n } from 'i18next';
import { createStore } from 'zustand';
import {
  openDeck,
  recreateDeck,
  removeLeftovers,
  sweepRecordings,
  type OpenedDeck,
  type ReadableCopy,
} from '@/features/backup/lib';
import { loadPreferences, type PreferencesStore } from '@/features/preferences/lib';
import { bestEffort } from '@/lib/async';
import type { Services } from '@/lib/device';
import { createI18n } from '@/lib/i18n';

type Progress = {
  settings: { preferences: PreferencesStore; i18n: i18n } | null;
  deck: OpenedDeck | { status: 'opening' } | { status: 'failed' };
};

/** Starts the app: its settings, its fonts, then its deck. `progress` says how far it has come. */
export function launch(services: Services) {
  const progress = createStore<Progress>(() => ({
    settings: null,
    deck: { status: 'opening' },
  }));

  async function loadSettings() {
    const preferences = await loadPreferences(services);
    const i18n = createI18n(preferences.getState().preferences.nativeLang);
    preferences.subscribe(({ preferences: { nativeLang } }) => {
      if (i18n.language !== nativeLang) void i18n.changeLanguage(nativeLang);
    });
    progress.setState({ settings: { preferences, i18n } });
  }

  async function open(job: () => Promise<OpenedDeck>) {
    progress.setState({ deck: { status: 'opening' } });
    progress.setState({ deck: await job().catch(() => ({ status: 'failed' as const })) });
  }

  const start = () =>
    open(async () => {
      await loadSettings();
      await services.dictionaryAssets.loadFonts();
      await bestEffort(() => removeLeftovers(services));
      const deck = await openDeck(services);
      if (deck.status === 'ready') await bestEffort(() => sweepRecordings(deck.db, services));
      return deck;
    });

  /** A query has met damage, which may be in the deck or in a file that was attached to it. */
  async function recheck() {
    const { deck } = progress.getState();
    if (deck.status !== 'ready') return;
    await open(async () => {
      await deck.db.close();
      return openDeck(services, { thorough: true });
    });
  }

  const recreate = (copy: ReadableCopy | null) =>
    open(async () => {
      await recreateDeck(services, copy);
      return openDeck(services);
    });

  return { progress, start, recheck, recreate };
}
