import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlossText, useSpelling, WordLine } from '@/features/dictionary';
import { entryGloss, type DictEntry } from '@/features/dictionary/lib';
import { usePreferences } from '@/features/preferences';
import { EntryPicker, useSearch } from '@/features/search';
import { useServices } from '@/lib/device';
import { FONTS } from '@/lib/fonts';
import { toTailo } from '@/lib/romanization';
import {
  ActionButton,
  Column,
  Copy,
  Field,
  Hanzi,
  Line,
  Menu,
  Pill,
  Romanized,
  Tap,
  VERBATIM,
} from '@/shared/components';
import { space } from '@/theme';
import { withEntry } from '../lib/draft';
import type { SectionProps } from './sectionProps';

const SUGGESTIONS = 4;

export function WordFields({ draft, onChange, errorOf, entry }: SectionProps) {
  const { t } = useTranslation();
  const { nativeLang: lang } = usePreferences();
  const spell = useSpelling();
  const [help, setHelp] = useState<'picker' | 'suggestions' | null>(null);
  const savedAs = toTailo(draft.romanTailo).trim();

  // A text field has one font, so a rare character may show in it as a box.
  const { rareHanzi } = useServices().dictionaryAssets;
  const hasRareHanzi = [...draft.hanzi].some((character) => rareHanzi.includes(character));

  function pick(picked: DictEntry) {
    onChange(withEntry(draft, picked, { lang, spell }));
    setHelp(null);
  }

  return (
    <>
      <ActionButton
        glyph="book-open"
        label={t('editor.findInDictionary')}
        onPress={() => setHelp('picker')}
      />
      <Column gap="hair">
        <Field
          label={t('editor.hanzi')}
          value={draft.hanzi}
          onChangeText={(hanzi) => onChange({ hanzi })}
          error={errorOf('hanzi')}
          autoCapitalize="none"
          style={styles.hanzi}
        />
        {hasRareHanzi && <Hanzi text={draft.hanzi} size={22} ink="quiet" />}
        {draft.hanzi.trim() === '' && savedAs !== '' && (
          <Line>
            <Pill
              glyph="arrow-up"
              label={t('editor.useRomanization')}
              onPress={() => onChange({ hanzi: spell(savedAs) })}
            />
          </Line>
        )}
      </Column>
      <Column gap="hair">
        <Field
          label={t('preferences.romanization')}
          placeholder={t('editor.romanizationHint')}
          value={draft.romanTailo}
          onChangeText={(romanTailo) => {
            onChange({ romanTailo });
            setHelp('suggestions');
          }}
          error={errorOf('romanTailo')}
          style={styles.reading}
          {...VERBATIM}
        />
        {savedAs !== '' && (
          <Line gap="hair" wrap accessible>
            <Copy kind="note" ink="quiet">
              {t('editor.savedAs')}
            </Copy>
            <Romanized text={savedAs} size={14} />
          </Line>
        )}
        {help === 'suggestions' && !entry && (
          <Suggestions reading={draft.romanTailo} onPick={pick} />
        )}
      </Column>
      {help === 'picker' && (
        <EntryPicker
          firstQuery={draft.hanzi || draft.romanTailo}
          onPick={pick}
          onUseQuery={(fields) => {
            onChange(fields);
            setHelp(null);
          }}
          onClose={() => setHelp(null)}
        />
      )}
    </>
  );
}

function Suggestions({ reading, onPick }: { reading: string; onPick(entry: DictEntry): void }) {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  const found = useSearch(reading, { limit: SUGGESTIONS, withCards: false }).data?.entries ?? [];
  if (found.length === 0) return null;

  return (
    <Menu>
      {found.map(({ entry }) => (
        <Tap
          key={entry.id}
          accessibilityHint={t('editor.useWord')}
          onPress={() => onPick(entry)}
          style={styles.suggestion}
        >
          <WordLine hanzi={entry.hanzi} tailo={entry.tailo} size={18} />
          <GlossText gloss={entryGloss(entry, nativeLang)} size={14} ink="quiet" />
        </Tap>
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  hanzi: {
    fontFamily: FONTS.hanzi,
    fontSize: 22,
    paddingVertical: space.tight,
    writingDirection: 'ltr',
  },
  reading: { fontFamily: FONTS.romanization, writingDirection: 'ltr' },
  suggestion: {
    alignItems: 'flex-start',
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
  },
});
