import { useTranslation } from 'react-i18next';
import { PlayButton, RecordControls, type Recorder } from '@/features/audio';
import { soundOfEntry, soundOfRecording } from '@/features/audio/lib';
import { useServices } from '@/lib/device';
import { Column, Copy, Menu, MenuItem, RoundButton } from '@/shared/components';
import type { SectionProps } from './sectionProps';

type Props = SectionProps & { recorder: Recorder };

export function AudioField({ draft, onChange, entry, recorder }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const ministry = soundOfEntry(entry);
  const own = draft.takeUri
    ? { uri: draft.takeUri }
    : soundOfRecording(services, draft.userAudioPath);

  return (
    <Column gap="tight">
      <Copy kind="label" ink="quiet" role="heading">
        {t('editor.audio')}
      </Copy>
      {(ministry || own) && !recorder.isRecording && (
        <Menu>
          {ministry && (
            <MenuItem label={t('audio.ministry')}>
              <PlayButton sound={ministry} />
            </MenuItem>
          )}
          {own && (
            <MenuItem label={t('audio.own')}>
              <RoundButton
                glyph="trash-2"
                emphasis="danger"
                label={t('audio.delete')}
                onPress={() => onChange({ takeUri: null, userAudioPath: null })}
              />
              <PlayButton sound={own} />
            </MenuItem>
          )}
        </Menu>
      )}
      <RecordControls recorder={recorder} hasTake={own !== null} />
    </Column>
  );
}
