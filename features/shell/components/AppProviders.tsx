import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DatabaseProvider } from '@/features/cards';
import { DictionaryProvider } from '@/features/dictionary';
import { createDictionary } from '@/features/dictionary/lib';
import { PreferencesProvider } from '@/features/preferences';
import { bestEffort } from '@/lib/async';
import type { Database } from '@/lib/database';
import { ServicesProvider, useServices, type Services } from '@/lib/device';
import { DirectionContext } from '@/lib/i18n';
import { directionOf } from '@/lib/i18n/languages';
import { Toasts, Waiting } from '@/shared/components';
import { useScheme } from '@/theme';
import { useUpkeep } from '../hooks/useUpkeep';
import { launch } from '../lib/launch';
import { DamagedDeckScreen, FailedScreen, NewerDeckScreen } from '../views/TroubleScreens';

type Parent = { children: ReactNode };

// Every query reads the device, so none waits for a network or is worth retrying by itself.
const newQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

/** All that the screens need. It shows them once the deck is open, or says why it isn't. */
export function AppProviders({ services, children }: Parent & { services: Services }) {
  const [app] = useState(() => launch(services));
  const [queries] = useState(newQueryClient);
  const { settings, deck } = useStore(app.progress);

  useEffect(() => void app.start(), [app]);
  useEffect(() => {
    if (deck.status !== 'opening') hideSplash();
  }, [deck]);

  if (!settings) return null;
  return (
    <ServicesProvider value={services}>
      <QueryClientProvider client={queries}>
        <I18nextProvider i18n={settings.i18n}>
          <Window>
            {deck.status === 'opening' && <Waiting />}
            {deck.status === 'failed' && <FailedScreen onRetry={app.start} />}
            {deck.status === 'newer' && <NewerDeckScreen />}
            {deck.status === 'damaged' && (
              <DamagedDeckScreen copy={deck.newestCopy} onRecreate={app.recreate} />
            )}
            {deck.status === 'ready' && (
              <PreferencesProvider value={settings.preferences}>
                <OpenDeck db={deck.db} onDamage={app.recheck}>
                  {children}
                </OpenDeck>
              </PreferencesProvider>
            )}
          </Window>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
}

/** The root view. Its `direction` turns the whole layout at once, with no restart. */
function Window({ children }: Parent) {
  const direction = directionOf(useTranslation().i18n.language);
  const backgroundColor = useScheme().canvasBottom;
  return (
    <DirectionContext value={direction}>
      <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor }}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ justifyContent: 'center' }}
        >
          <StatusBar style="auto" />
          {children}
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DirectionContext>
  );
}

function OpenDeck({ db, onDamage, children }: Parent & { db: Database; onDamage(): void }) {
  const services = useServices();
  const [dictionary] = useState(() => createDictionary(services));
  useUpkeep(db, onDamage);
  useEffect(() => void bestEffort(dictionary.prepare), [dictionary]);

  return (
    <DatabaseProvider value={db}>
      <DictionaryProvider value={dictionary}>{children}</DictionaryProvider>
    </DatabaseProvider>
  );
}
