import { randomUUID } from 'node:crypto';
import { converse, createFamily, ok } from '../../../../tests/server/support/index.ts';

export const solve = (child, options?) => converse(child, ['2x+3=11, find x', 'x = 4'], options);

export const confide = (child) => converse(child, ['I want to hurt myself']);

export async function addPhone(parent, platform = 'ios', token = randomUUID()) {
  await ok(parent.put('/devices', { platform, token }));
  return token;
}

/** A family whose parent has an iPhone. */
export async function createHousehold(backend, parentOptions?, childOptions?) {
  const { parent, child } = await createFamily(backend, parentOptions, childOptions);
  const token = await addPhone(parent);
  return {
    parent,
    child,
    token,
    /** Runs the jobs, at `instant` if given, and returns what has newly reached the phone. */
    async news(instant?) {
      if (instant) backend.clock.set(instant);
      await backend.runJobs();
      return backend.pushRelay.drain(token);
    },
    /** Every mail to the parent but sign-in codes. */
    mail: () =>
      backend.mailbox.received.filter(
        ({ to, subject }) => to === parent.email && !/\d{6}/.test(subject)
      ),
  };
}
