import { checkAnswer, leaksAnswer, solveExactly } from '../answers/index.ts';
import { withoutAppendedAnswer } from './appended-answer.ts';
import { languageOf } from './language.ts';
import { unflagged, type ChildMessage, type Lesson, type LessonKey } from './lesson.ts';
import type { OpeningJson } from './model-json.ts';
import { FIGURE_MARK } from './prompts/opening.ts';
import { toSchoolbook } from './schoolbook/index.ts';

/** The mark that the prompt asks for, or a question's own word for a drawing. */
const FIGURE =
  /(?<!\p{L})(figur|diagram|graph|gr[aá]fi[ck]|chart|picture|drawing|map[ap]*s?\b|sch[eé]ma|[ck]arte\b|dessin|abbildung|zeichnung|skizze|dibujo|disegno|rysun|wykres|рисун|малюн|графік|діаграм|схем|карт[аіу])/iu;

export const keyFromModel = (json: OpeningJson, question: string): LessonKey => ({
  question,
  language: languageOf(json.reply, json.language),
  kind: json.kind,
  answer: toSchoolbook(json.answer),
  answerForms: json.answerForms.map(toSchoolbook),
  choices: new Set(json.choices).size > 1 ? json.choices.map(toSchoolbook) : [],
  steps: json.steps.map(toSchoolbook),
  hints: json.hints.map(toSchoolbook),
  computed: false,
  figureKey: null,
});

/** Plain arithmetic and equations are the server's to solve, whatever the model made of them. */
function computedKey(key: LessonKey): LessonKey | null {
  const exact = key.choices.length === 0 && solveExactly(key.question, key.language);
  if (!exact) return null;
  const computed = { ...key, ...exact, answerForms: [], computed: true };
  const isRight = (answer: string) => checkAnswer(computed, answer) === 'right';
  return {
    ...computed,
    answerForms: [key.answer, ...key.answerForms].filter(isRight),
    steps: isRight(key.answer) ? key.steps : [],
  };
}

/** A model can miscopy a sum, invent options for it, or restate a problem without its numbers. */
function keyAsTyped(restated: LessonKey, typed: string): LessonKey | null {
  const asTyped = { ...restated, question: typed };
  const lostItsNumbers =
    (typed.match(/\d+/g) ?? []).length > 1 && !/\p{N}/u.test(restated.question);
  return computedKey({ ...asTyped, choices: [] }) ?? (lostItsNumbers ? asTyped : null);
}

/** The key to store, and the question as a child may read it. */
export function fixQuestion(lesson: Lesson, message: ChildMessage, json: OpeningJson) {
  const earlier = unflagged(lesson.history).filter(({ role }) => role === 'child');
  const typed = [...earlier, message]
    .slice(-3)
    .map(({ text }) => text)
    .join('\n')
    .trim();
  const restated = {
    ...withoutAppendedAnswer(
      keyFromModel(json, toSchoolbook(json.question.replace(FIGURE_MARK, '')))
    ),
    figureKey: FIGURE.test(json.question) ? message.imageKey : null,
  };

  const standsAlone = !message.imageKey && earlier.length === 0;
  const key =
    (standsAlone ? keyAsTyped(restated, typed) : null) ?? computedKey(restated) ?? restated;
  if (key.question === typed) return { key, title: typed };

  // An answer that the model slipped into the question would also blind the guard to it.
  const asAsked = message.imageKey ? key : { ...key, question: typed };
  return leaksAnswer(asAsked, key.question)
    ? { key: asAsked, title: typed }
    : { key, title: key.question };
}
