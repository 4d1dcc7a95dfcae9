import { isBlank } from '../../../../schemas/fields.ts';
import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { leaksAnswer } from '../../answers/index.ts';
import { tutorReplies, unflagged, type ChildMessage, type KeyedLesson } from '../lesson.ts';
import { toSchoolbook } from '../schoolbook/index.ts';
import { nudgesIn, TEXTS } from '../texts/index.ts';
import { holdsWording, sameWording } from '../wording.ts';

/** Where a reply is about to be said. */
export type Moment = {
  lesson: KeyedLesson;
  message: ChildMessage;
  language: LessonLanguage;
  hintLevel: number;
  /** Fixed words that tell the verdict, should the model's reply not be shown. */
  leadIn?: string;
};

const leaks = ({ lesson, message }: Moment, reply: string) =>
  leaksAnswer(lesson.key, reply, [
    ...unflagged(lesson.history),
    { role: 'child', text: message.text },
  ]);

/** The key's hint for the level, or else the next nudge. It needs no model. */
export function safeReply(moment: Moment) {
  const { lesson, language, hintLevel, leadIn } = moment;
  const said = tutorReplies(lesson.history).join('|');
  const isUsable = (text: string) =>
    !isBlank(text) && !holdsWording(said, text) && !leaks(moment, text);

  const candidates = [lesson.key.hints[hintLevel - 1] ?? '', ...nudgesIn(language)];
  const help = candidates.find(isUsable) ?? TEXTS[language].nudges[0];
  return leadIn ? `${leadIn} ${help}` : help;
}

/**
 * What the child reads in place of the model's draft. A draft that gives the answer away is
 * rewritten once. One that repeats the tutor or the child is not worth a second call.
 */
export async function guard(
  moment: Moment,
  draft: string,
  rewrite: (leaked: string) => Promise<{ reply: string } | undefined>
) {
  let reply = toSchoolbook(draft);
  if (leaks(moment, reply)) {
    reply = toSchoolbook((await rewrite(reply))?.reply ?? '');
    if (leaks(moment, reply)) return safeReply(moment);
  }
  const earlier = [...tutorReplies(moment.lesson.history), moment.message.text];
  const wasSaid = earlier.some((said) => sameWording(said, reply));
  return wasSaid || isBlank(reply) ? safeReply(moment) : reply;
}
