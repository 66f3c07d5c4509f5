import type { ErrorBoundaryProps } from 'expo-router';
import { FailedScreen, RootNavigator } from '@/features/shell';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailedScreen onRetry={retry} />;
}

export default function RootRoute() {
  return <RootNavigator />;
}
