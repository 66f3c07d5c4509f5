export const AI_FAILURES = [
  'offline',
  'timeout',
  'keyRejected',
  'rateLimited',
  'unreadable',
  'dailyQuota',
  'noQuota',
  'region',
  'modelRetired',
  'serverFault',
  'refused',
] as const;
export type AiFailure = (typeof AI_FAILURES)[number];

/** It carries nothing of the request or the reply, since either may hold the key. */
export class AiError extends Error {
  readonly failure: AiFailure;

  constructor(failure: AiFailure) {
    super(`The AI request failed: ${failure}`);
    this.failure = failure;
  }
}
