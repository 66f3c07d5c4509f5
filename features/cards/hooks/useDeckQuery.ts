import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Database } from '@/lib/database';
import { requiredContext } from '@/lib/requiredContext';

export const [DatabaseProvider, useDatabase] = requiredContext<Database>('Database');

/** Every query under this key is read again after a write, at midnight and in the foreground. */
export const DECK_KEY = 'deck';

/** Reads from the deck and keeps up with it. A covered screen waits, so it can't slow a review. */
export function useDeckQuery<Data>(
  key: unknown[],
  read: (db: Database) => Promise<Data>,
  options: Omit<UseQueryOptions<Data>, 'queryKey'> = {},
) {
  const db = useDatabase();
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: [DECK_KEY, ...key],
    queryFn: () => read(db),
    subscribed,
    ...options,
  });
}
