import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlossLanguage, GlossText } from '@/features/dictionary';
import { entryGloss } from '@/features/dictionary/lib';
import { usePreferences } from '@/features/preferences';
import { Column, Copy, Field, Line, Pane, Tap } from '@/shared/components';
import { space } from '@/theme';
import { withEntryGloss } from '../lib/draft';
import type { SectionProps } from './sectionProps';

export function MeaningField({ draft, onChange, errorOf, entry }: SectionProps) {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  const offered = entry && draft.gloss.trim() === '' ? entryGloss(entry, nativeLang) : null;

  return (
    <Column gap="tight">
      <Field
        label={t('editor.meaning')}
        placeholder={t('editor.ownWords')}
        value={draft.gloss}
        onChangeText={(gloss) => onChange({ gloss })}
        error={errorOf('gloss')}
        multiline
      />
      {entry && offered && (
        <Tap onPress={() => onChange(withEntryGloss(draft, entry, nativeLang))}>
          <Pane gap="hair" style={styles.offer}>
            <Line gap="tight" wrap>
              <Copy kind="label" ink="link">
                {t('editor.useMeaning')}
              </Copy>
              <GlossLanguage gloss={offered} />
            </Line>
            <GlossText gloss={offered} />
          </Pane>
        </Tap>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'flex-start', padding: space.snug },
});
