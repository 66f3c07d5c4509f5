import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '@/shared/navigation';

/** Holds back any way of leaving, Android's back button included, while changes are unsaved. */
export function useLeaveGuard(hasChanges: boolean) {
  const [state, setState] = useState<'staying' | 'asking' | 'leaving'>('staying');
  usePreventRemove(hasChanges && state !== 'leaving', () => setState('asking'));

  useEffect(() => {
    if (state === 'leaving') goBack();
  }, [state]);

  return { state, stay: () => setState('staying'), leave: () => setState('leaving') };
}
