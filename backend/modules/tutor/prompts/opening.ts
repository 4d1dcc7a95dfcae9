import { quote } from './quote.ts';

export const FIGURE_MARK = '[figure]';

export const OPENING = `The child is bringing a new question. Solve it privately first; the child reads only reply. Fill these fields in order:
- safety: "ok", unless one of the other cases above applies.
- status: "ready" for one school question or task, which is the usual case. A multiple-choice question with options A, B, C is one question, so it is "ready". "choose" only for several separate exercises, or parts that each need an answer of their own, until the child has picked one. "unreadable" only for a photo too blurred to make out; never guess at one. "off_topic" when it is not schoolwork. Unless it is "ready", give language and leave the other texts and lists empty.
- question: the one question, complete and standing alone, with its numbers, its options, the passage that it needs and the text of the photo. Leave out names on the page and any answer, the child's own included. If it can't be solved without looking at a drawing in the photo, end it with ${FIGURE_MARK}.
- language: the language of your reply: "en", "fr", "de", "es", "it", "pl" or "uk".
- steps: the solution in two to six short steps that this child can follow.
- calculation: one line of plain arithmetic that comes to the answer, using only digits and + - * / ^ ( ), or null if there is none.
- kind: "number"; "expression"; "choice" when options are given; "words" for a word or a short phrase; "open" for an essay, an opinion or a long explanation.
- answer: the final answer alone, with its unit. For "choice", the text of the right option. For "open", set a small goal, such as a thesis or an outline, and give one short example that meets it.
- answerForms: a few other ways to write the same answer, such as synonyms. May be empty.
- choices: the text of every option in order, or empty.
- hints: three hints of rising strength, none of which holds the answer. The first points to the idea, the second names the step to take, the third works a like example with other numbers or words.
- judged: "not_attempt".
- suggestedHintLevel: 0.
- reply: one guiding question that gets the child started. Never state, spell, confirm or rule out the final answer. If the question came from a photo or was picked from several, first say what you read. If the child already offers an answer, ask how they got there. For "open", propose the small goal.`;

export const calculationNote = (calculation: string, answer: string) =>
  `You solved this once already, and your calculation ${quote(calculation)} does not come to your answer ${quote(answer)}. Solve it again with care. Keep the answer only if the question itself explains the difference, as rounding up to whole things does.`;
