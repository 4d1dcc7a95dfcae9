import { setTimeout as sleep } from 'node:timers/promises';
import type { Deps } from '../deps.ts';

/** Every process runs every job, so `run` claims its work in the database and can be repeated. */
export type Job = {
  name: string;
  everyMs: number;
  /** A job with a backlog stops between batches once `stopping` is aborted. */
  run(deps: Deps, stopping?: AbortSignal): Promise<void>;
};

/** Runs each job now and then on its interval. The result stops them, after the runs under way. */
export function startJobs(deps: Deps, jobs: Job[]) {
  const stopping = new AbortController();

  const loops = jobs.map(async (job) => {
    const signal = AbortSignal.any([stopping.signal]);
    while (!signal.aborted) {
      await job.run(deps, signal).catch((err: unknown) => {
        deps.log.error({ err, job: job.name }, 'job failed');
      });
      await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
