import type { Mail, Mailer } from '../../backend/gateways/mail.ts';

type Mailbox = Mailer & { received: Mail[]; onMail?: (mail: Mail) => void };

export function createMailbox() {
  const mailbox: Mailbox = {
    received: [],
    send(mail) {
      mailbox.received.push(mail);
      mailbox.onMail?.(mail);
      return Promise.resolve();
    },
  };
  return mailbox;
}
