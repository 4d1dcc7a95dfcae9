import { isBlank } from '../../../../schemas/fields.ts';

const STEP_WORD = '(?:step|étape|schritt|paso|passo|passaggio|krok|крок)';
const label = (number: string) => String.raw`(?:${STEP_WORD} ${number} ?[.):]|${number}[.)])\s+`;
const LABELLED_LINE = new RegExp(`^ *${label(String.raw`\d{1,2}`)}`, 'imu');

/** "1. Add 2. 2. Halve it." Only the next number, after a sentence's end, starts a step. */
function splitRunOn(text: string, nextNumber = 2): string[] {
  const next = new RegExp(`(?<=[.!?;]) +${label(String(nextNumber))}`, 'iu').exec(text);
  if (!next) return [text];
  const rest = text.slice(next.index + next[0].length);
  return [text.slice(0, next.index), ...splitRunOn(rest, nextNumber + 1)];
}

/** An explanation's steps without their numbers: as the model numbered them, or line by line. */
export function splitSteps(explanation: string) {
  const isNumbered = LABELLED_LINE.test(explanation);
  const parts = explanation
    .split(isNumbered ? LABELLED_LINE : '\n')
    .filter((part) => !isBlank(part));
  const steps = isNumbered && parts.length === 1 ? splitRunOn(parts.join()) : parts;
  return steps.map((step) => step.replace(/^• /, '').trim());
}
