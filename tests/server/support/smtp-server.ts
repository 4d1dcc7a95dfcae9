import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'askling', password: 'mail p@ssword' };

/** A mail server on loopback that wants a password. While `isDown`, it turns every client away. */
export async function startSmtpServer() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, done) => done(mailbox.isDown ? new Error('Down for repairs') : undefined),
    onAuth: ({ username, password }, _, done) =>
      username === LOGIN.username && password === LOGIN.password
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) =>
      done(address.endsWith('.invalid') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const { from, replyTo, subject, text } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) {
        const sender = from.value[0];
        mailbox.received.push({ to: address, sender, replyTo: replyTo?.text, subject, text });
      }
      done();
    },
  });
  // A killed backend resets its connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const address = Object.assign(new URL(`smtp://127.0.0.1:${listener.address().port}`), LOGIN);
  const mailbox = {
    environment: { SMTP_URL: address.href, MAIL_FROM: 'Askling <hello@askling.test>' },
    received: [],
    isDown: false,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
