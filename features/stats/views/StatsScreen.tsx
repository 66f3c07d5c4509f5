import { useTranslation } from 'react-i18next';
import { useDeckQuery } from '@/features/cards';
import { useServices } from '@/lib/device';
import { useFormats } from '@/lib/i18n';
import {
  Copy,
  DayBars,
  Figure,
  Hairline,
  Line,
  Page,
  Pane,
  Tally,
  Unloaded,
} from '@/shared/components';
import { readStats, type Stats } from '../lib';

export function StatsScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const query = useDeckQuery(['stats'], (db) => readStats(db, clock.now()));
  return (
    <Page inTab title={t('tabs.stats')}>
      {query.data ? <StatsPanes stats={query.data} /> : <Unloaded query={query} />}
    </Page>
  );
}

function StatsPanes({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const ends = [...stats.days.slice(0, 1), ...stats.days.slice(-1)];

  return (
    <>
      <Pane>
        <Line gap="tight" wrap>
          <Figure label={t('stats.streak')} value={formats.number(stats.streak)} />
          <Figure
            label={t('stats.retention')}
            value={formats.percent(stats.retention)}
            ink="easy"
          />
        </Line>
        <Copy kind="note" ink="quiet">
          {stats.reviewCount === 0 ? t('stats.emptyHint') : t('stats.retentionHint')}
        </Copy>
      </Pane>
      <Pane>
        <Copy kind="heading" role="heading">
          {t('stats.perDay')}
        </Copy>
        <DayBars days={stats.days} />
        <Line style={{ justifyContent: 'space-between' }} aria-hidden>
          {ends.map(({ day }) => (
            <Copy key={day.getTime()} kind="tiny" ink="quiet">
              {formats.day(day)}
            </Copy>
          ))}
        </Line>
        <Hairline />
        <Tally label={t('stats.last30Days')} count={stats.reviewCount} />
        <Tally
          label={t('stats.busiestDay')}
          count={Math.max(...stats.days.map(({ count }) => count))}
        />
      </Pane>
      <Pane>
        <Copy kind="heading" role="heading">
          {t('stats.cards')}
        </Copy>
        {stats.states.map(({ state, count }) => (
          <Tally key={state} label={t(`states.${state}`)} count={count} />
        ))}
        <Hairline />
        <Tally label={t('stats.total')} count={stats.cardCount} />
      </Pane>
    </>
  );
}
