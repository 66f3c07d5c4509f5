import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DictEntry } from '@/features/dictionary/lib';
import { Column, Overlay, Page, QueryBox, RoundButton } from '@/shared/components';
import { fieldForQuery, type TypedFields } from '../lib/fieldForQuery';
import { Results } from './Results';

type Props = {
  firstQuery: string;
  onPick(entry: DictEntry): void;
  onUseQuery(fields: TypedFields): void;
  onClose(): void;
};

/** The dictionary search, over the card editor. */
export function EntryPicker({ firstQuery, onPick, onUseQuery, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(firstQuery);
  return (
    <Overlay onBack={onClose}>
      <Page
        scrolls={false}
        bar={
          <>
            <RoundButton glyph="arrow-left" label={t('common.close')} onPress={onClose} />
            <Column fill>
              <QueryBox
                label={t('search.placeholder')}
                value={typed}
                onChangeText={setTyped}
                autoFocus
              />
            </Column>
          </>
        }
      >
        <Results
          typed={typed}
          pickLabel={t('editor.useWord')}
          onPick={onPick}
          onMakeCard={() => onUseQuery(fieldForQuery(typed))}
        />
      </Page>
    </Overlay>
  );
}
