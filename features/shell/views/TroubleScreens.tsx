import { useTranslation } from 'react-i18next';
import type { ReadableCopy } from '@/features/backup/lib';
import { useFormats } from '@/lib/i18n';
import { ActionButton, Copy, Lantern, Notice, Page } from '@/shared/components';

const bar = <Lantern size={40} />;

export function FailedScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Page bar={bar}>
      <Notice
        glyph="alert-triangle"
        title={t('trouble.failedTitle')}
        body={t('trouble.failedBody')}
      >
        <ActionButton emphasis="main" label={t('common.retry')} onPress={() => onRetry()} />
      </Notice>
    </Page>
  );
}

export function NewerDeckScreen() {
  const { t } = useTranslation();
  return (
    <Page bar={bar}>
      <Notice glyph="download" title={t('trouble.newerTitle')} body={t('trouble.newerBody')} />
    </Page>
  );
}

type DamagedProps = { copy: ReadableCopy | null; onRecreate(from: ReadableCopy | null): void };

export function DamagedDeckScreen({ copy, onRecreate }: DamagedProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Page bar={bar}>
      <Notice glyph="life-buoy" title={t('trouble.damagedTitle')} body={t('trouble.damagedBody')}>
        {copy && (
          <>
            <Copy kind="strong" centred>
              {`${formats.moment(copy.madeAt)} · ${t('deck.cards', { count: copy.cardCount })}`}
            </Copy>
            <ActionButton
              emphasis="main"
              label={t('trouble.restoreNewest')}
              onPress={() => onRecreate(copy)}
            />
          </>
        )}
        <ActionButton label={t('trouble.startEmpty')} onPress={() => onRecreate(null)} />
      </Notice>
    </Page>
  );
}
