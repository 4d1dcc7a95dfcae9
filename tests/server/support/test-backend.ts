import { JOBS } from '../../../backend/jobs/timetable.ts';
import { createLog } from '../../../backend/log.ts';
import { createScratch } from '../../../dev/backend/scratch.ts';
import { startDevBackend } from '../../../dev/backend/server.ts';
import { createClient } from './client.ts';

/** The dev backend on a database of its own. Jobs run only when a test asks. */
export async function startTestBackend({ environment = {}, deps = {} } = {}) {
  const scratch = await createScratch();
  const logLines: string[] = [];
  const log = createLog({
    write(line) {
      logLines.push(line);
      if (line.includes('"status":500')) console.error(line);
    },
  });
  const backend = await startDevBackend(
    { ...scratch.environment, ...environment },
    { log, ...deps }
  );

  return {
    ...backend,
    environment: scratch.environment,
    db: backend.deps.db,
    logLines,
    visitor: createClient(backend.url),
    async runJobs() {
      for (const job of JOBS) await job.run(backend.deps);
    },
    /** Tests share one client address and one clock, which the next test wants fresh. */
    async reset() {
      backend.clock.set(new Date());
      await backend.deps.db.run('DELETE FROM rate_limits');
    },
    async close() {
      await backend.close();
      await scratch.remove();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
