import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButton } from '@/features/audio';
import { soundOfEntry } from '@/features/audio/lib';
import { openEditor } from '@/features/cards';
import { GlossText, useSpelling } from '@/features/dictionary';
import { usePreferences } from '@/features/preferences';
import {
  ActionButton,
  Column,
  Copy,
  Hairline,
  Hanzi,
  Line,
  Notice,
  Page,
  Pane,
  QueryBox,
  Romanized,
} from '@/shared/components';
import { ConsentSheet } from '../components/ConsentSheet';
import { RequestStatus } from '../components/RequestStatus';
import { SuggestedWord } from '../components/SuggestedWord';
import { useWordRequest } from '../hooks/useWordRequest';
import { lookupTask, type AiEntry } from '../lib/tasks';
import type { Verified } from '../lib/verify';

export function LookupScreen() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { gate, words, request } = useWordRequest<AiEntry>();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const lookUp = () => query !== '' && request(lookupTask(query, preferences));

  return (
    <Page
      title={t('ai.dictionary.title')}
      cover={gate.question && <ConsentSheet {...gate.question} />}
    >
      <Column gap="tight">
        <QueryBox
          label={t('ai.dictionary.placeholder')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={lookUp}
        />
        <ActionButton
          emphasis="main"
          label={t('ai.dictionary.lookUp')}
          disabled={query === '' || gate.isSending}
          onPress={lookUp}
        />
      </Column>
      <RequestStatus gate={gate} onRetry={lookUp} />
      {words?.length === 0 && <Notice glyph="book" title={t('search.noMatch')} />}
      {words?.map((found, index) => (
        <LookupResult key={index} {...found} />
      ))}
      <Copy kind="note" ink="quiet" centred>
        {t('ai.caution')}
      </Copy>
    </Page>
  );
}

function LookupResult(found: Verified<AiEntry>) {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  const spell = useSpelling();
  const { hanzi, romanTailo, gloss, example } = found.word;
  const notes = [example.hanzi, spell(example.romanTailo), example.gloss].join('\n');

  return (
    <Pane>
      <Line>
        <SuggestedWord {...found} />
        <PlayButton sound={soundOfEntry(found.entry)} />
      </Line>
      <Hairline />
      <Column gap="hair" style={{ alignItems: 'flex-start' }}>
        <Hanzi text={example.hanzi} size={17} />
        <Romanized text={spell(example.romanTailo)} size={15} ink="link" />
        <GlossText gloss={{ text: example.gloss, lang: nativeLang }} size={15} ink="quiet" />
      </Column>
      <ActionButton
        glyph="plus"
        label={t('ai.dictionary.makeCard')}
        onPress={() =>
          openEditor({ hanzi, romanTailo: spell(romanTailo), gloss, notes, source: 'ai' })
        }
      />
    </Pane>
  );
}
