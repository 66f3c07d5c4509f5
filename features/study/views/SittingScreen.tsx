import { router, useFocusEffect } from 'expo-router';
import type { TFunction } from 'i18next';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { useDatabase } from '@/features/cards';
import { scheduleOn, type Grade, type StoredSchedule } from '@/features/cards/lib';
import { localDay } from '@/lib/calendar';
import { useServices, type HapticWeight } from '@/lib/device';
import { ActionButton, Notice, Page, toast, Unloaded } from '@/shared/components';
import { useLoadOnce } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { AnswerButtons } from '../components/AnswerButtons';
import { RetestEnding, ReviewEnding } from '../components/Endings';
import { Flashcard } from '../components/Flashcard';
import { SittingBar } from '../components/SittingBar';
import { useToday } from '../hooks/useToday';
import type { SittingMode } from '../lib/modes';
import { cardsLeft } from '../lib/queue';
import { nextSchedule } from '../lib/scheduler';
import { startSitting, type Sitting } from '../lib/sitting';

const HAPTICS: Record<Grade, HapticWeight> = {
  again: 'heavy',
  hard: 'medium',
  good: 'light',
  easy: 'soft',
};

function intervalLabel(schedule: StoredSchedule, grade: Grade, now: Date, t: TFunction): string {
  const next = nextSchedule(scheduleOn(localDay(now), schedule), grade, now);
  return next.intervalDays > 0
    ? t('time.days', { count: next.intervalDays })
    : t('time.minutes', { count: (Date.parse(next.dueAt) - now.getTime()) / 60_000 });
}

type Props = { title: string; mode: SittingMode };

export function SittingScreen({ title, mode }: Props) {
  const db = useDatabase();
  const services = useServices();
  const started = useLoadOnce(() => startSitting(db, services, mode));

  if (started.data) return <RunningSitting title={title} mode={mode} store={started.data} />;
  return (
    <Page title={title}>
      <Unloaded query={started} />
    </Page>
  );
}

function RunningSitting({ title, mode, store }: Props & { store: StoreApi<Sitting> }) {
  const { t } = useTranslation();
  const { clock, system, speaker } = useServices();
  const sitting = useStore(store);
  const { current, answers, refresh } = sitting;
  const tellFailure = () => toast(t('common.saveFailed'));

  useFocusEffect(
    useCallback(() => {
      refresh().catch(() => toast(t('common.loadFailed')));
      return () => speaker.stop();
    }, [refresh, speaker, t]),
  );

  async function grade(chosen: Grade) {
    const wasTaken = await sitting.grade(chosen).catch(tellFailure);
    if (wasTaken) system.vibrate(HAPTICS[chosen]);
  }

  const bar = (
    <SittingBar
      title={title}
      done={answers.length}
      left={cardsLeft(sitting.queue, clock.now())}
      canUndo={answers.length > 0}
      onUndo={() => sitting.undo().catch(tellFailure)}
    />
  );
  if (!current) return <SittingOver bar={bar} drill={mode.drill} sitting={sitting} />;

  const intervalAfter = (chosen: Grade) => intervalLabel(current.schedule, chosen, clock.now(), t);
  return (
    <Page
      bar={bar}
      scrolls={false}
      footer={
        <AnswerButtons
          revealed={sitting.revealed}
          intervalAfter={mode.drill ? undefined : intervalAfter}
          onReveal={sitting.reveal}
          onGrade={grade}
        />
      }
    >
      <Flashcard
        key={answers.length}
        card={current.card}
        revealed={sitting.revealed}
        onReveal={sitting.reveal}
      />
    </Page>
  );
}

function SittingOver({
  bar,
  drill,
  sitting,
}: {
  bar: ReactNode;
  drill: boolean;
  sitting: Sitting;
}) {
  const { t } = useTranslation();
  const retestCount = useToday().data?.retestCount ?? 0;
  const Ending = drill ? RetestEnding : ReviewEnding;
  // These buttons appear under the thumb that gave the last grade.
  const unlessDoubleTap = (go: () => void) => () => sitting.isDoubleTap() || go();

  return (
    <Page
      bar={bar}
      footer={
        <>
          {!drill && retestCount > 0 && (
            <ActionButton
              glyph="repeat"
              label={t('retest.start', { value: retestCount })}
              onPress={unlessDoubleTap(() => router.replace('/retest'))}
            />
          )}
          <ActionButton
            emphasis="main"
            label={t('common.done')}
            onPress={unlessDoubleTap(goBack)}
          />
        </>
      }
    >
      {sitting.answers.length > 0 ? (
        <Ending sitting={sitting} />
      ) : (
        <Notice glyph="sun" title={t('home.caughtUp')} />
      )}
    </Page>
  );
}
