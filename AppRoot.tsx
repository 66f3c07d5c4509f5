import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/features/shell';
import type { Services } from '@/lib/device';

void preventAutoHideAsync();

const routes = require.context('./app');

/** `children` are drawn over the app, inside its providers. */
export function AppRoot({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
