export type BackupList = 'cards' | 'schedules' | 'logs';

export type BackupProblem =
  | { kind: 'notBackup' | 'incomplete' | 'malformed' | 'newer' }
  | { kind: 'tooLarge' | 'recordTooLarge' | 'noSpace' }
  | { kind: 'badField'; field: string }
  /** `position` counts from 1. */
  | { kind: 'badRecord'; list: BackupList; position: number; field: string };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup was refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

const MAX_FILE_BYTES = 4 * 1024 ** 3;

export function refuseIfTooLarge(fileBytes: number, freeBytes: number) {
  if (fileBytes > MAX_FILE_BYTES) throw new BackupError({ kind: 'tooLarge' });
  if (fileBytes > freeBytes) throw new BackupError({ kind: 'noSpace' });
}

/** What to tell the learner about a failure, or null if there is nothing particular to say. */
export function problemOf(error: unknown): BackupProblem | null {
  if (error instanceof BackupError) return error.problem;
  return /disk is full|ENOSPC|(out of|enough|no) space/i.test(String(error))
    ? { kind: 'noSpace' }
    : null;
}
