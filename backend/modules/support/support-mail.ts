import type { Report, SupportRequest } from '../../../schemas/support.ts';
import { DAY } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { notFound } from '../../errors.ts';
import type { Mail } from '../../gateways/mail.ts';
import type { Viewer } from '../auth/sign-ins.ts';
import { readFamily } from '../family/families.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';
import { readTranscript } from '../transcripts/transcript.ts';

const REQUESTS: RateLimit = { name: 'support requests a family a day', max: 10, windowMs: DAY };
const REPORTS: RateLimit = { name: 'reports a person a day', max: 20, windowMs: DAY };

const PROBLEMS: Record<Report['problem'], string> = {
  wrong: 'it is wrong',
  gave_answer: 'it gave the answer away',
  unkind: 'it is unkind',
  other: 'something else',
};

async function mailSupport(deps: Deps, limit: RateLimit, sender: string, mail: Omit<Mail, 'to'>) {
  await spend(deps, limit, sender);
  try {
    await deps.mailer.send({ ...mail, to: deps.settings.SUPPORT_EMAIL });
  } catch (error) {
    await refund(deps, limit, sender);
    throw error;
  }
}

export async function sendSupportRequest(deps: Deps, familyId: string, request: SupportRequest) {
  const family = await readFamily(deps.db, familyId, deps.clock.now());
  await mailSupport(deps, REQUESTS, familyId, {
    replyTo: request.replyTo,
    subject: `Support request from family ${familyId}`,
    text: [
      `Family: ${familyId}`,
      `Language: ${family.locale}`,
      `Subscription: ${family.subscriptionStatus}`,
      '',
      request.text,
    ].join('\n'),
  });
}

/** Support gets the question and the one reply: neither the child's name nor the rest of the chat. */
export async function reportReply(deps: Deps, reporter: Viewer, report: Report) {
  const { session, messages } = await readTranscript(deps.db, reporter, report.sessionId);
  const reply = messages.find(({ id, role }) => id === report.messageId && role === 'tutor');
  if (!reply) throw notFound('reply');

  await mailSupport(deps, REPORTS, reporter.childId ?? reporter.familyId, {
    subject: `A tutor reply was reported: ${PROBLEMS[report.problem]}`,
    text: [
      `Reported by: a ${reporter.childId ? 'child' : 'parent'}`,
      `Family: ${reporter.familyId}`,
      `Session: ${session.id}`,
      `Message: ${reply.id}`,
      '',
      `Question:\n${session.question}`,
      '',
      `Reply:\n${reply.text}`,
    ].join('\n'),
  });
}
