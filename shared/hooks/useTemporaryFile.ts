import { useEffect } from 'react';
import { bestEffort } from '@/lib/async';
import { useServices } from '@/lib/device';

/** Deletes a temporary file once another takes its place, or the screen closes. */
export function useTemporaryFile(uri: string | null) {
  const { files } = useServices();
  useEffect(() => {
    if (uri !== null) return () => void bestEffort(() => files.discard(uri));
  }, [files, uri]);
}
