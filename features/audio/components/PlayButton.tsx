import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/shared/components';
import { usePlay } from '../hooks/useSounds';
import type { Sound } from '../lib';

type Props = { sound: Sound | null; label?: string; size?: number; prominent?: boolean };

/** Disabled when there is nothing to play. */
export function PlayButton({ sound, label, size, prominent }: Props) {
  const { t } = useTranslation();
  const play = usePlay();
  return (
    <RoundButton
      glyph={sound ? 'volume-2' : 'volume-x'}
      label={label ?? t('audio.play')}
      emphasis={prominent && sound ? 'main' : 'plain'}
      size={size}
      disabled={!sound}
      onPress={() => sound && play(sound)}
    />
  );
}
