import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useScheme, wash, type Ink } from '@/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ActionButton } from './ActionButton';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Line } from './Layout';

/** A short error or warning, which a screen reader speaks when it appears. */
export function Remark({ text, ink = 'danger' }: { text: string; ink?: Ink }) {
  useAnnouncement(text);
  return (
    <Line gap="tight">
      <Glyph name="alert-circle" size={16} ink={ink} />
      <Copy kind="note" ink={ink}>
        {text}
      </Copy>
    </Line>
  );
}

type NoticeProps = { glyph: GlyphName; title: string; body?: string; children?: ReactNode };

/** An empty or failed state, with the buttons that lead on from it. */
export function Notice({ glyph, title, body, children }: NoticeProps) {
  return (
    <Column style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: wash(useScheme(), 'link') }]}>
        <Glyph name={glyph} size={26} ink="link" />
      </View>
      <Copy kind="heading" role="heading" centred>
        {title}
      </Copy>
      {body !== undefined && (
        <Copy ink="quiet" centred>
          {body}
        </Copy>
      )}
      {children}
    </Column>
  );
}

export function Waiting({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.notice}>
      <View accessible aria-label={t('common.loading')}>
        <ActivityIndicator color={useScheme().link} />
      </View>
      {label !== undefined && (
        <Copy ink="quiet" centred>
          {label}
        </Copy>
      )}
    </Column>
  );
}

/** What stands in for a query's data: a spinner, or its failure with Retry. */
export function Unloaded({
  query,
}: {
  query: Pick<UseQueryResult, 'isError'> & { refetch(): unknown };
}) {
  const { t } = useTranslation();
  if (!query.isError) return <Waiting />;
  return (
    <Notice glyph="alert-triangle" title={t('common.loadFailed')}>
      <ActionButton label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.roomy, paddingHorizontal: space.hair },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
