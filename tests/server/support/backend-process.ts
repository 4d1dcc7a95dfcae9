// The dev backend as a process of its own, steered over IPC by `cluster.ts`.
import { startJobs } from '../../../backend/jobs/scheduler.ts';
import { JOBS } from '../../../backend/jobs/timetable.ts';
import { createLog } from '../../../backend/log.ts';
import { startDevBackend } from '../../../dev/backend/server.ts';

const { environment, now, pushHangs } = JSON.parse(process.argv[2]);

const channel = {
  send: (token, push) =>
    new Promise((resolve) => {
      process.send({ push: { token, ...push } }, () => {
        if (!pushHangs) resolve({ status: 'accepted' });
      });
    }),
};

const backend = await startDevBackend(environment, {
  push: { ios: channel },
  log: createLog({ write: (fault) => process.send({ fault }) }).child({}, { level: 'error' }),
});
backend.clock.set(now);
backend.mailbox.onMail = (mail) => process.send({ mail });

// Far more often than in production, so that two processes really meet.
startJobs(
  backend.deps,
  JOBS.map((job) => ({ ...job, everyMs: 50 }))
);

process.on('disconnect', () => process.exit());
process.on('message', async ({ moveTo }) => {
  backend.clock.set(moveTo);
  for (const job of JOBS) await job.run(backend.deps);
  process.send({ moved: true });
});
process.send({ url: backend.url });
