import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { requiredContext } from '@/lib/requiredContext';
import { toast } from '@/shared/components';
import type { Preferences, PreferencesStore } from '../lib';

export const [PreferencesProvider, usePreferencesStore] =
  requiredContext<PreferencesStore>('Preferences');

export const usePreferences = () => useStore(usePreferencesStore(), (state) => state.preferences);

export const useHasAiKey = () => useStore(usePreferencesStore(), (state) => state.hasAiKey);

/** Gives a function that saves a change, and tells the learner if it can't. */
export function useUpdatePreferences() {
  const { t } = useTranslation();
  const { update } = usePreferencesStore().getState();
  return (change: Partial<Preferences>) =>
    update(change).catch(() => toast(t('common.saveFailed')));
}
