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
import { defaultsForLocales } from '@/lib/i18n/languages';

type Progress = {
  preferences: PreferencesStore | null;
  deck: OpenedDeck | { status: 'opening' } | { status: 'failed' };
};

/** Starts the app: its settings, its fonts, then its deck. `progress` says how far it has come. */
export function launch(services: Services) {
  const i18n = createI18n(defaultsForLocales(services.system.locales()).nativeLang);
  const progress = createStore<Progress>(() => ({
    preferences: null,
    deck: { status: 'opening' },
  }));

  async function loadSettings() {
    const preferences = await loadPreferences(services);
    const followLanguage = () => {
      const { nativeLang } = preferences.getState().preferences;
      if (i18n.language !== nativeLang) void i18n.changeLanguage(nativeLang);
    };
    followLanguage();
    preferences.subscribe(followLanguage);
    progress.setState({ preferences });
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

  return { i18n, progress, start, recheck, recreate };
}
