import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButton, RecordControls, useRecorder } from '@/features/audio';
import { ActionButton, Field, Line, Menu, MenuItem, Pill } from '@/shared/components';
import { useTemporaryFile } from '@/shared/hooks';
import type { AiGate } from '../hooks/useAiGate';
import type { Attachment } from '../lib/tasks';
import { PhotoSource } from './PhotoSource';
import { RequestStatus } from './RequestStatus';

const TABS = ['topic', 'photo', 'voice'] as const;
const MAX_VOICE_SECONDS = 60;

type Props = { gate: AiGate; onGenerate(source: string | Attachment): void };

/** The photo and the voice note are deleted when this form gives way to the drafts. */
export function GenerateForm({ gate, onGenerate }: Props) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('topic');
  const [topic, setTopic] = useState('');
  const [photo, setPhoto] = useState<Attachment | null>(null);
  const [voice, setVoice] = useState<(Attachment & { kind: 'voice' }) | null>(null);
  const recorder = useRecorder(MAX_VOICE_SECONDS, (uri, seconds) =>
    setVoice({ kind: 'voice', uri, seconds }),
  );
  useTemporaryFile(photo?.uri ?? null);
  useTemporaryFile(voice?.uri ?? null);

  const source = { topic: topic.trim(), photo, voice }[tab];
  const generate = () => source && onGenerate(source);
  const isBusy = recorder.isRecording || gate.isSending;

  return (
    <>
      <Line gap="tight" wrap role="tablist">
        {TABS.map((choice) => (
          <Pill
            key={choice}
            role="tab"
            label={t(`ai.generate.${choice}`)}
            selected={choice === tab}
            disabled={isBusy && choice !== tab}
            onPress={() => setTab(choice)}
          />
        ))}
      </Line>
      {tab === 'topic' && (
        <Field
          label={t('ai.generate.topicPrompt')}
          value={topic}
          onChangeText={setTopic}
          onSubmitEditing={generate}
        />
      )}
      {tab === 'photo' && (
        <PhotoSource uri={photo?.uri ?? null} onPhoto={(uri) => setPhoto({ kind: 'photo', uri })} />
      )}
      {tab === 'voice' && voice && !recorder.isRecording && (
        <Menu>
          <MenuItem label={t('audio.own')} detail={t('time.seconds', { count: voice.seconds })}>
            <PlayButton sound={voice} />
          </MenuItem>
        </Menu>
      )}
      {tab === 'voice' && <RecordControls recorder={recorder} hasTake={voice !== null} />}
      <ActionButton
        emphasis="main"
        label={t('ai.generate.suggest')}
        disabled={!source || isBusy}
        onPress={generate}
      />
      <RequestStatus gate={gate} onRetry={generate} />
    </>
  );
}
