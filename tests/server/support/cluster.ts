import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../../../backend/db/database.ts';
import { createScratch } from '../../../dev/backend/scratch.ts';

async function nextMessage(child, key) {
  for await (const [message] of on(child, 'message', { close: ['exit'] })) {
    if (key in message) return message[key];
  }
  throw new Error('The backend process ended.');
}

/** One database for one test, and backend processes on it that run their jobs. */
export async function clusterForTest(startAt) {
  const scratch = await createScratch();
  const db = await openDatabase(scratch.environment.DATABASE_URL);
  const running = new Set();
  const mailbox = { received: [] };
  const pushes = [];
  const faults = [];
  let now = startAt;

  async function kill(child) {
    running.delete(child);
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  onTestFinished(async () => {
    await Promise.all([...running].map(kill));
    await db.close();
    await scratch.remove();
    expect(faults).toEqual([]);
  });

  async function isIdle() {
    const due = await db.one(
      `SELECT 1 FROM families WHERE weeklyDueAt <= ?
       UNION SELECT 1 FROM notifications WHERE dueAt <= ? + INTERVAL 2 MINUTE`,
      [new Date(now), new Date(now)]
    );
    return !due;
  }

  const setClocks = () =>
    Promise.all(
      [...running].map((child) => {
        child.send({ moveTo: now });
        return nextMessage(child, 'moved');
      })
    );

  return {
    db,
    pushes,

    async start(options = {}) {
      const launch = JSON.stringify({ environment: scratch.environment, now, ...options });
      const child = fork(`${import.meta.dirname}/backend-process.ts`, [launch], { execArgv: [] });
      running.add(child);
      child.on('message', ({ mail, push, fault }) => {
        if (mail) mailbox.received.push(mail);
        if (push) pushes.push(push);
        if (fault) faults.push(fault);
      });
      return { url: await nextMessage(child, 'url'), mailbox, kill: () => kill(child) };
    },

    /** Moves every clock, lets the jobs finish and returns what was pushed since the last move. */
    async moveTo(instant) {
      now = instant;
      await setClocks();
      await vi.waitUntil(isIdle, 30_000);
      // A process answers in order, so its last push has arrived once it answers again.
      await setClocks();
      return pushes.splice(0);
    },
  };
}
