import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { CardDigest, CardPlayButton, useDeckQuery } from '@/features/cards';
import { useServices } from '@/lib/device';
import { useFormats } from '@/lib/i18n';
import { Copy, DayBars, Figure, Line, Notice, Pane, Unloaded } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { readForecast } from '../lib';
import { recapOf } from '../lib/recap';
import type { Sitting } from '../lib/sitting';

function timeTaken(seconds: number, t: TFunction): string {
  return seconds < 60
    ? t('time.seconds', { count: seconds })
    : t('time.minutes', { count: Math.round(seconds / 60) });
}

export function ReviewEnding({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { clock } = useServices();
  const forecast = useDeckQuery(['forecast'], (db) => readForecast(db, clock.now()));
  const recap = recapOf(sitting.answers, sitting.startedAt);
  const { returning } = sitting.queue;
  useAnnouncement(t('summary.title'));

  return (
    <>
      <Notice
        glyph="check"
        title={t('summary.title')}
        body={t('summary.timeTaken', { time: timeTaken(recap.seconds, t) })}
      >
        {returning[0] && (
          <Copy centred>
            {t('summary.comingBack', {
              count: returning.length,
              time: formats.time(returning[0].dueAt),
            })}
          </Copy>
        )}
      </Notice>
      <Line gap="tight" wrap>
        {recap.grades.map(({ grade, count }) => (
          <Figure
            key={grade}
            ink={grade}
            label={t(`grades.${grade}`)}
            value={formats.number(count)}
          />
        ))}
      </Line>
      {recap.missed.length > 0 && (
        <Pane>
          <Copy kind="heading" role="heading">
            {t('summary.missed')}
          </Copy>
          {recap.missed.map((card) => (
            <Line key={card.id}>
              <CardDigest card={card} />
              <CardPlayButton card={card} />
            </Line>
          ))}
        </Pane>
      )}
      <Pane>
        <Copy kind="heading" role="heading">
          {t('summary.nextDays')}
        </Copy>
        {forecast.data ? <DayBars days={forecast.data} labelled /> : <Unloaded query={forecast} />}
      </Pane>
    </>
  );
}

export function RetestEnding({ sitting }: { sitting: Sitting }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useServices().clock.now();
  const [soonest = ''] = sitting.answers.map((answer) => answer.schedule.dueAt).sort();
  const when = soonest <= now.toISOString() ? t('time.now') : formats.upcoming(soonest, now);
  useAnnouncement(t('retest.doneTitle'));

  return (
    <Notice glyph="check" title={t('retest.doneTitle')} body={t('retest.practice')}>
      <Copy centred>{t('retest.backInReview', { when })}</Copy>
    </Notice>
  );
}
