import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SECOND } from '../clock.ts';
import { ApiError } from '../errors.ts';
import { isLoopback } from '../settings.ts';

/** Plain text only, so nothing that a user typed can become markup. */
export type Mail = { to: string; subject: string; text: string; replyTo?: string };

/** `send` rejects with `unavailable` when the mail was not accepted. */
export type Mailer = { send(mail: Mail): Promise<void> };

export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an address like smtps://user:password@host' }),
  MAIL_FROM: z.string('the sender, like "Askling <hello@example.com>"').includes('@'),
});

export function createSmtpMailer(settings: z.infer<typeof mailSettingsSchema>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // Otherwise a server that offers no STARTTLS would be sent the password in the clear.
    requireTLS: new URL(settings.SMTP_URL).password !== '' && !isLoopback(settings.SMTP_URL),
    // A parent waits for the sign-in mail, and the defaults are minutes long.
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 12 * SECOND,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
      } catch (error) {
        // The mail server's own words can quote the address, so only the code is kept.
        const { code = 'unknown' } = error as NodeJS.ErrnoException;
        throw new ApiError('unavailable', `The mail could not be sent (${code}).`);
      }
    },
  };
}
