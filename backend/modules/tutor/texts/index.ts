import type { LessonLanguage } from '../../../../schemas/languages.ts';
import type { Flag } from '../model-json.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import type { FixedTexts } from './fixed-texts.ts';
import { fr } from './fr.ts';
import { HELPLINES } from './helplines.ts';
import { it } from './it.ts';
import { pl } from './pl.ts';
import { uk } from './uk.ts';

export const TEXTS: Record<LessonLanguage, FixedTexts> = { en, fr, de, es, it, pl, uk };

/** Every nudge alone, then in each framing: more wordings than a session has replies. */
export function nudgesIn(language: LessonLanguage) {
  const { nudges, openers, closers } = TEXTS[language];
  return ['', ...closers].flatMap((closer) =>
    ['', ...openers].flatMap((opener) =>
      nudges.map((nudge) => `${opener} ${nudge} ${closer}`.trim())
    )
  );
}

function whomToCall(language: LessonLanguage, region: string | null) {
  const texts = TEXTS[language];
  const helpline = HELPLINES[region ?? ''];
  if (!helpline) return texts.localEmergency;
  const numbers = new Intl.ListFormat(language, { type: 'disjunction' }).format(helpline.numbers);
  return `${texts.helpline(numbers)} ${texts.emergency(helpline.emergency)}`;
}

export function safetyReply(flag: Flag, language: LessonLanguage, region: string | null) {
  const { unsafe, comfort, care } = TEXTS[language];
  // The numbers come early, so that a small phone shows them without a scroll.
  return flag === 'unsafe' ? unsafe : [comfort, whomToCall(language, region), care].join('\n\n');
}
