import { useState } from 'react';
import { useDatabase } from '@/features/cards';
import { usePreferences, useUpdatePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { useAction } from '@/shared/hooks';
import { exportBackup, stageImport } from '../lib';
import type { ImportChoice, StagedImport } from '../lib/importBackup';
import type { ImportCounts } from '../lib/incomingDeck';
import { problemOf, type BackupProblem } from '../lib/problems';

type Job = 'import' | 'export';

type Step =
  | { name: 'working'; job: Job; share: number }
  | { name: 'choosing'; staged: StagedImport; choose(choice: ImportChoice | null): void }
  | { name: 'imported'; counts: ImportCounts }
  | { name: 'failed'; job: Job; problem: BackupProblem | null };

export type Transfer = ReturnType<typeof useTransfer>;

/** Runs an export or an import, step by step, for `TransferDialog` to show. */
export function useTransfer() {
  const db = useDatabase();
  const services = useServices();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [step, setStep] = useState<Step | null>(null);
  const showProgress = (job: Job) => (share: number) => setStep({ name: 'working', job, share });

  async function exportDeck(): Promise<null> {
    showProgress('export')(0);
    const uri = await exportBackup(db, services, preferences, showProgress('export'));
    // The dialog stays up: on iOS the share sheet is presented on it, and would close with it.
    await services.documents.share(uri);
    return null;
  }

  async function importDeck(): Promise<Step | null> {
    const picked = await services.documents.pick();
    if (!picked) return null;

    showProgress('import')(0);
    const staged = await stageImport(db, services, picked, showProgress('import'));
    const choice =
      staged.clashCount === 0
        ? 'merge'
        : await new Promise<ImportChoice | null>((choose) =>
            setStep({ name: 'choosing', staged, choose }),
          );
    if (!choice) {
      await staged.discard();
      return null;
    }

    showProgress('import')(1);
    const { counts, settings } = await staged.apply(choice);
    await updatePreferences(settings);
    return { name: 'imported', counts };
  }

  const { run } = useAction(async (job: Job) => {
    try {
      setStep(await (job === 'export' ? exportDeck() : importDeck()));
    } catch (error) {
      setStep({ name: 'failed', job, problem: problemOf(error) });
    }
  });

  return {
    step,
    startExport: () => run('export'),
    startImport: () => run('import'),
    close: () => setStep(null),
  };
}
