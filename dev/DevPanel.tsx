import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { AI_FAILURES, type AiFailure } from '@/features/ai/lib';
import { checkAndCopyDaily } from '@/features/backup/lib';
import { DECK_KEY, useDatabase } from '@/features/cards';
import { usePreferencesStore } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { Caption, Dialog, Line, Pill } from '@/shared/components';
import { FAKE_AI_KEY, type FakeAi } from './fakeAi';
import { addSampleDeck, coreWordCards } from './sampleDeck';
import type { TravellingClock } from './travellingClock';

/** A tab at the screen's edge that opens the controls of the stand-ins. */
export function DevPanel({ fakeAi, clock }: { fakeAi: FakeAi; clock: TravellingClock }) {
  const { t, i18n } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const preferences = usePreferencesStore();
  const queries = useQueryClient();
  const [isOpen, setOpen] = useState(false);
  const [failure, setFailure] = useState<AiFailure | null>(null);

  // A browser chooses its fonts by the page's language.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  }, [i18n.language]);

  function addSamples() {
    const cards = coreWordCards((topic) => t(`topics.${topic}`)).slice(125, 205);
    return addSampleDeck(db, services, cards, { logs: 400, days: 24 });
  }

  const jobs: Record<string, () => unknown> = {
    'Add a sample deck': addSamples,
    'Skip 15 minutes': () => clock.skipMinutes(15),
    'Skip a day': () => clock.skipMinutes(24 * 60),
    'Save the fake AI key': () => preferences.getState().saveAiKey(FAKE_AI_KEY),
  };

  async function run(job: () => unknown) {
    await job();
    await checkAndCopyDaily(services);
    await queries.invalidateQueries({ queryKey: [DECK_KEY] });
    setOpen(false);
  }

  function toggleFailure(chosen: AiFailure) {
    const next = chosen === failure ? null : chosen;
    fakeAi.failWith(next);
    setFailure(next);
    setOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable testID="dev-panel" hitSlop={12} onPress={() => setOpen(true)} style={styles.tab}>
        <Text style={styles.text}>dev</Text>
      </Pressable>
    );
  }
  return (
    <Dialog
      title="Dev panel"
      body={clock.now().toString()}
      actions={Object.entries(jobs).map(([label, job]) => ({ label, onPress: () => run(job) }))}
      onDismiss={() => setOpen(false)}
    >
      <Caption text="Make the fake AI fail" />
      <Line gap="hair" wrap>
        {AI_FAILURES.map((kind) => (
          <Pill
            key={kind}
            label={kind}
            selected={kind === failure}
            onPress={() => toggleFailure(kind)}
          />
        ))}
      </Line>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', top: '45%', padding: 2, backgroundColor: '#555555AA' },
  text: { color: 'white', fontSize: 9 },
});
