import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice, Pane } from '@/shared/components';
import { openEditor } from '../editorRoute';

export function EmptyDeck({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Pane gap="tight">
      <Notice glyph="layers" title={t('deck.emptyTitle')} body={t('deck.emptyBody')} />
      <ActionButton
        emphasis="main"
        glyph="star"
        label={t('commonWords.title')}
        onPress={() => router.navigate('/common-words')}
      />
      <ActionButton glyph="plus" label={t('deck.addCard')} onPress={() => openEditor()} />
      {children}
    </Pane>
  );
}
