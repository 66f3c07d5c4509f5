import { useTranslation } from 'react-i18next';
import { useEntry } from '@/features/dictionary';
import { useServices } from '@/lib/device';
import { toast } from '@/shared/components';
import { playSound, soundOfEntry, soundOfRecording, type Sound } from '../lib';

/** A card's own recording and the ministry's. Either is null if it has none or the file is gone. */
export function useSoundsOf(card: { dictEntryId: string | null; userAudioPath: string | null }) {
  const services = useServices();
  const entry = useEntry(card.dictEntryId);
  const own = soundOfRecording(services, card.userAudioPath);
  const ministry = soundOfEntry(entry.data);
  return { own, ministry, main: own ?? ministry, isLoading: entry.isLoading };
}

export function usePlay() {
  const { t } = useTranslation();
  const services = useServices();
  return (sound: Sound) => playSound(services, sound).catch(() => toast(t('audio.playFailed')));
}
