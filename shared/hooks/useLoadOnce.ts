import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

/** Loads when a screen opens and never again, for what the screen then holds as its own. */
export function useLoadOnce<Data>(load: () => Promise<Data>) {
  return useQuery({
    queryKey: ['once', useId()],
    queryFn: load,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
