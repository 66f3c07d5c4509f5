import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TransferDialog, useTransfer } from '@/features/backup';
import { EmptyDeck } from '@/features/cards';
import { useHasAiKey } from '@/features/preferences';
import { useToday } from '@/features/study';
import { useServices } from '@/lib/device';
import { ActionButton, Menu, MenuLink, Page, Unloaded } from '@/shared/components';
import { Masthead } from '../components/Masthead';
import { TodayPane } from '../components/TodayPane';

const AI_TOOLS = [
  { name: 'dictionary', glyph: 'book' },
  { name: 'teacher', glyph: 'message-circle' },
  { name: 'generate', glyph: 'feather' },
] as const;

export function HomeScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const query = useToday();
  const hasAiKey = useHasAiKey();
  const transfer = useTransfer();
  const today = query.data;

  return (
    <Page
      inTab
      bar={<Masthead streak={today?.streak ?? 0} onSettings={() => router.navigate('/settings')} />}
    >
      {!today && <Unloaded query={query} />}
      {today?.cardCount === 0 && (
        <EmptyDeck>
          <ActionButton
            glyph="download"
            label={t('backup.import')}
            onPress={transfer.startImport}
          />
        </EmptyDeck>
      )}
      {today && today.cardCount > 0 && (
        <TodayPane
          today={today}
          now={clock.now()}
          onReview={(tag) => router.navigate({ pathname: '/review', params: tag ? { tag } : {} })}
          onRetest={() => router.navigate('/retest')}
        />
      )}
      <Menu title={t('home.tools')}>
        <MenuLink
          glyph="shuffle"
          label={t('converter.title')}
          detail={t('converter.about')}
          onPress={() => router.navigate('/converter')}
        />
        {hasAiKey &&
          AI_TOOLS.map(({ name, glyph }) => (
            <MenuLink
              key={name}
              glyph={glyph}
              label={t(`ai.${name}.title`)}
              detail={t(`ai.${name}.about`)}
              onPress={() => router.navigate(`/ai/${name}`)}
            />
          ))}
      </Menu>
      <TransferDialog transfer={transfer} />
    </Page>
  );
}
