import { useTranslation } from 'react-i18next';
import type { Today } from '@/features/study/lib';
import { useFormats } from '@/lib/i18n';
import { ActionButton, Copy, Figure, Line, Pane, Pill } from '@/shared/components';

type Props = { today: Today; now: Date; onReview(tag?: string): void; onRetest(): void };

export function TodayPane({ today, now, onReview, onRetest }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { dueCount, newCount, heldBackCount, retestCount, dueTags, nextDueAt } = today;
  const hasWork = dueCount + newCount > 0;

  return (
    <Pane>
      <Copy kind="heading" role="heading">
        {hasWork ? t('home.today') : t('home.caughtUp')}
      </Copy>
      <Line gap="tight" wrap>
        <Figure label={t('home.due')} value={formats.number(dueCount)} />
        <Figure label={t('states.new')} value={formats.number(newCount)} ink="good" />
      </Line>
      {dueCount === 0 && nextDueAt !== null && (
        <Copy ink="quiet">{t('home.nextReview', { when: formats.upcoming(nextDueAt, now) })}</Copy>
      )}
      {dueCount === 0 && heldBackCount > 0 && (
        <Copy ink="quiet">{t('home.heldBack', { count: heldBackCount })}</Copy>
      )}
      <ActionButton
        emphasis={hasWork ? 'main' : 'plain'}
        glyph="play"
        label={t('review.title')}
        disabled={!hasWork}
        onPress={() => onReview()}
      />
      {retestCount > 0 && (
        <ActionButton
          glyph="repeat"
          label={t('retest.start', { value: retestCount })}
          onPress={onRetest}
        />
      )}
      {dueTags.length > 0 && (
        <Line gap="tight" wrap style={{ rowGap: 0 }}>
          {dueTags.map(({ tag, count }) => (
            <Pill
              key={tag}
              label={tag}
              detail={formats.number(count)}
              aria-label={t('home.reviewTag', { tag, value: count })}
              onPress={() => onReview(tag)}
            />
          ))}
        </Line>
      )}
    </Pane>
  );
}
