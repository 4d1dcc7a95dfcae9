import { afterAll, expect, test, vi } from 'vitest';
import { startSmtpServer } from '../../../tests/server/support/smtp-server.ts';
import { isLoopback } from '../../settings.ts';
import { createSmtpMailer } from '../mail.ts';

vi.mock('../../settings.ts', { spy: true });

const mailbox = await startSmtpServer();
afterAll(mailbox.close);

const send = () =>
  createSmtpMailer(mailbox.environment).send({ to: 'a@askling.test', subject: 'Hi', text: 'Hi' });

test('the password goes without TLS only to this machine', async () => {
  await send();
  vi.mocked(isLoopback).mockReturnValue(false);
  await expect(send()).rejects.toThrow('ETLS');
  expect(mailbox.received).toHaveLength(1);
});
