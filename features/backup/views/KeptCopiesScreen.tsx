import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase, useDeckQuery } from '@/features/cards';
import { useServices } from '@/lib/device';
import { useFormats } from '@/lib/i18n';
import {
  Copy,
  Dialog,
  Menu,
  MenuLink,
  Notice,
  Page,
  toast,
  Unloaded,
  Waiting,
} from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { LossTallies } from '../components/LossTallies';
import type { Loss } from '../lib/incomingDeck';
import type { KeptCopy } from '../lib/keptCopies';
import { lossFromRestoring, readableCopies, restoreCopy } from '../lib/restore';

export function KeptCopiesScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const db = useDatabase();
  const services = useServices();
  const copies = useDeckQuery(['copies'], () => readableCopies(services));
  const [asked, setAsked] = useState<{ copy: KeptCopy; loss: Loss } | null>(null);

  const ask = useAction(async (copy: KeptCopy) => {
    setAsked({ copy, loss: await lossFromRestoring(db, services, copy) });
  }, t('common.loadFailed'));

  const restore = useAction(async (copy: KeptCopy) => {
    await restoreCopy(db, services, copy).finally(() => setAsked(null));
    toast(t('copies.restored'));
    await copies.refetch();
  });

  return (
    <Page title={t('copies.title')}>
      <Copy ink="quiet">{t('copies.about')}</Copy>
      {!copies.data && <Unloaded query={copies} />}
      {copies.data?.length === 0 && <Notice glyph="clock" title={t('copies.none')} />}
      {copies.data && copies.data.length > 0 && (
        <Menu>
          {copies.data.map((copy) => (
            <MenuLink
              key={copy.name}
              glyph="clock"
              label={formats.moment(copy.madeAt)}
              detail={`${t(`copies.reasons.${copy.reason}`)} · ${t('deck.cards', { count: copy.cardCount })}`}
              onPress={() => ask.run(copy)}
            />
          ))}
        </Menu>
      )}
      {asked && (
        <Dialog
          title={t('copies.restoreTitle')}
          body={t('copies.restoreBody', { when: formats.moment(asked.copy.madeAt) })}
          actions={
            restore.busy
              ? []
              : [
                  {
                    label: t('copies.restore'),
                    emphasis: 'danger',
                    onPress: () => restore.run(asked.copy),
                  },
                ]
          }
          onDismiss={restore.busy ? undefined : () => setAsked(null)}
        >
          {restore.busy ? (
            <Waiting />
          ) : (
            <LossTallies heading={t('copies.restoreHint')} loss={asked.loss} />
          )}
        </Dialog>
      )}
    </Page>
  );
}
