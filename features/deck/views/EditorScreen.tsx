import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder } from '@/features/audio';
import { useDatabase, type EditorParams } from '@/features/cards';
import { CARD_LIMITS, type Card } from '@/features/cards/lib';
import { useDictionary, useSpelling } from '@/features/dictionary';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import {
  ActionButton,
  Field,
  LeaveQuestion,
  Page,
  Remark,
  toast,
  Unloaded,
} from '@/shared/components';
import { useAction, useLeaveGuard, useLoadOnce, useTemporaryFile } from '@/shared/hooks';
import { useParams } from '@/shared/navigation';
import { AudioField } from '../components/AudioField';
import { MeaningField } from '../components/MeaningField';
import { TagsField } from '../components/TagsField';
import { WordFields } from '../components/WordFields';
import { useWordCheck } from '../hooks/useWordCheck';
import { checkDraft, loadDraft, type Draft, type DraftErrors } from '../lib/draft';
import { saveDraft } from '../lib/saveDraft';

const MAX_RECORDING_SECONDS = 15;

const FIELD_NAMES = {
  hanzi: 'editor.hanzi',
  romanTailo: 'preferences.romanization',
  gloss: 'editor.meaning',
  notes: 'editor.notes',
  tags: 'editor.tags',
} as const;

export function EditorScreen() {
  const { t } = useTranslation();
  const params = useParams<EditorParams>();
  const sources = {
    db: useDatabase(),
    dictionary: useDictionary(),
    lang: usePreferences().nativeLang,
    spell: useSpelling(),
  };
  const loaded = useLoadOnce(() => loadDraft(params, sources));
  const title = params.id ? t('editor.editTitle') : t('editor.newTitle');

  if (loaded.data)
    return (
      <CardForm title={title} firstDraft={loaded.data.draft} original={loaded.data.original} />
    );
  return (
    <Page title={title}>
      <Unloaded query={loaded} />
    </Page>
  );
}

function CardForm({
  title,
  firstDraft,
  original,
}: {
  title: string;
  firstDraft: Draft;
  original: Card | null;
}) {
  const { t } = useTranslation();
  const context = {
    db: useDatabase(),
    services: useServices(),
    dictionary: useDictionary(),
    lang: usePreferences().nativeLang,
  };
  const [draft, setDraft] = useState(firstDraft);
  const [hasTriedSaving, setTriedSaving] = useState(false);
  const onChange = (change: Partial<Draft>) => setDraft((current) => ({ ...current, ...change }));

  const recorder = useRecorder(MAX_RECORDING_SECONDS, (takeUri) => onChange({ takeUri }));
  useTemporaryFile(draft.takeUri);
  const { entry, isDuplicate } = useWordCheck(draft, original?.id);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(firstDraft);
  const guard = useLeaveGuard(hasChanges || recorder.isRecording);
  const isLeaving = guard.state === 'leaving';

  const save = useAction(async () => {
    const { content } = checkDraft(draft);
    setTriedSaving(true);
    if (!content) return;
    await saveDraft(context, { draft, content, original, hasChanges });
    toast(t('editor.saved'));
    guard.leave();
  });

  const errors = hasTriedSaving ? checkDraft(draft).errors : {};
  function errorOf(field: keyof DraftErrors) {
    if (errors[field] === 'tooLong') return t('editor.tooLong', { limit: CARD_LIMITS[field] });
    return errors[field] && t('editor.required');
  }
  const [firstWrong] = Object.keys(errors) as (keyof DraftErrors)[];
  const section = { draft, entry, onChange, errorOf };

  return (
    <Page
      title={title}
      footer={
        <>
          {/* The field itself may be off screen. */}
          {firstWrong && <Remark text={`${t(FIELD_NAMES[firstWrong])}: ${errorOf(firstWrong)}`} />}
          {isDuplicate && !firstWrong && !isLeaving && (
            <Remark text={t('editor.duplicate')} ink="hard" />
          )}
          <ActionButton
            emphasis="main"
            label={t('common.save')}
            busy={save.busy}
            disabled={recorder.isRecording || isLeaving}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <WordFields {...section} />
      <MeaningField {...section} />
      <AudioField {...section} recorder={recorder} />
      <Field
        label={t('editor.notes')}
        value={draft.notes}
        onChangeText={(notes) => onChange({ notes })}
        error={errorOf('notes')}
        multiline
      />
      <TagsField {...section} />
      <LeaveQuestion guard={guard} />
    </Page>
  );
}
