import { createStore, type StoreApi } from 'zustand';
import { bestEffort } from '@/lib/async';
import type { Services } from '@/lib/device';
import {
  defaultPreferences,
  NO_AI_CONSENT,
  parsePreferences,
  type Preferences,
} from './preferences';

const SETTINGS = 'settings';
const AI_KEY = 'ai-key';

type PreferencesState = {
  preferences: Preferences;
  /** The key itself stays in the secure store until a request needs it. */
  hasAiKey: boolean;
  /** Takes effect at once, and is taken back if it can't be saved. */
  update(change: Partial<Preferences>): Promise<void>;
  readAiKey(): Promise<string | null>;
  saveAiKey(key: string): Promise<void>;
  clearAiKey(): Promise<void>;
  /** Removes the key and every setting, which leads to a first launch. */
  erase(): Promise<void>;
};
export type PreferencesStore = StoreApi<PreferencesState>;

export async function loadPreferences(services: Services): Promise<PreferencesStore> {
  const { settingsStore, secretStore, system } = services;
  const defaults = defaultPreferences(system.locales());
  const stored = await settingsStore.get(SETTINGS).catch(() => '');
  const isFirstLaunch = stored === null;

  // iOS keeps the secure store of an app that has been uninstalled.
  if (isFirstLaunch) await bestEffort(() => secretStore.remove(AI_KEY));
  const readAiKey = () => secretStore.get(AI_KEY).catch(() => null);
  const hasAiKey = !isFirstLaunch && (await readAiKey()) !== null;

  return createStore<PreferencesState>((set, get) => ({
    preferences: parsePreferences(stored ?? '', defaults),
    hasAiKey,
    readAiKey,

    async update(change) {
      const before = get().preferences;
      const preferences = { ...before, ...change };
      set({ preferences });
      try {
        await settingsStore.set(SETTINGS, JSON.stringify(preferences));
      } catch (error) {
        set({ preferences: before });
        throw error;
      }
    },

    async saveAiKey(key) {
      await secretStore.set(AI_KEY, key);
      set({ hasAiKey: true });
    },

    async clearAiKey() {
      await secretStore.remove(AI_KEY);
      set({ hasAiKey: false });
      await get().update({ aiConsent: NO_AI_CONSENT });
    },

    async erase() {
      await secretStore.remove(AI_KEY);
      await settingsStore.remove(SETTINGS);
      set({ preferences: defaults, hasAiKey: false });
    },
  }));
}
