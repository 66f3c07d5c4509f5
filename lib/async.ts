/** For tidying up, where a failure costs nothing because a later start does the job again. */
export async function bestEffort(job: () => unknown): Promise<void> {
  try {
    await job();
  } catch {}
}

/** Lets the screen draw and answer touches in the middle of a long job. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export type JobQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs each job once the one before has ended, however it ended. */
export function createJobQueue(): JobQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => {});
    return result;
  };
}
