import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../navigation';

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Holds back any way of leaving, Android's back button included, while changes are unsaved. */
export function useLeaveGuard(hasChanges: boolean) {
  const [state, setState] = useState<'staying' | 'asking' | 'leaving'>('staying');
  usePreventRemove(hasChanges && state !== 'leaving', () => setState('asking'));

  useEffect(() => {
    if (state === 'leaving') goBack();
  }, [state]);

  return { state, stay: () => setState('staying'), leave: () => setState('leaving') };
}
