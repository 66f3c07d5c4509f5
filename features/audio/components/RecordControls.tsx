import { useTranslation } from 'react-i18next';
import { AccessNeeded, ActionButton, Column, Copy, Meter } from '@/shared/components';
import type { Recorder } from '../hooks/useRecorder';

export function RecordControls({ recorder, hasTake }: { recorder: Recorder; hasTake: boolean }) {
  const { t } = useTranslation();
  const { seconds, maxSeconds } = recorder;

  if (recorder.isRecording) {
    const time = t('audio.elapsed', { seconds, max: maxSeconds });
    return (
      <Column gap="tight">
        <ActionButton
          glyph="square"
          emphasis="danger"
          label={t('audio.stop')}
          onPress={recorder.stop}
        />
        <Meter share={seconds / maxSeconds} label={time} />
        <Copy kind="note" ink="quiet" centred>
          {time}
        </Copy>
      </Column>
    );
  }
  return (
    <Column gap="tight">
      <ActionButton
        glyph="mic"
        label={hasTake ? t('audio.recordAgain') : t('audio.record')}
        onPress={recorder.start}
      />
      {recorder.isDenied && <AccessNeeded message={t('audio.microphoneNeeded')} />}
    </Column>
  );
}
