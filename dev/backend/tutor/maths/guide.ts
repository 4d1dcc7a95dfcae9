import {
  checkAnswer,
  formatNumber,
  isBareValue,
  isGuessList,
  keyFrom,
  leaksAnswer,
  readTask,
  sameAnswer,
  solveExactly,
  type AnswerKey,
  type Task,
} from '../../../../backend/modules/answers/index.ts';
import type { TurnJson } from '../../../../backend/modules/tutor/model-json.ts';
import { TEXTS } from '../../../../backend/modules/tutor/texts/index.ts';
import { firstUnsaid, type Chat } from '../chat.ts';
import { movesIn, PHRASES } from '../phrases.ts';
import { hintsFor, planOf, say } from './plan.ts';
import { showTask, type Step } from './step.ts';

/** `plan` starts at `step`, the one that the child is on. */
type Place = { chat: Chat; key: AnswerKey; step: Step; plan: Step[] };
type Reply = Partial<TurnJson>;

/** Whether a line of working still comes to the answer. Null if it is not working at all. */
function comesToAnswer(key: AnswerKey, line: string) {
  const solved = solveExactly(line, key.language);
  return solved && checkAnswer({ ...key, question: '' }, solved.answer) === 'right';
}

const isValue = ({ language }: AnswerKey, answer: string, text: string) =>
  checkAnswer(keyFrom({ question: '', answer, language }), text) === 'right';

function wrong({ chat, key, step, plan }: Place, remark?: string): Reply {
  const { words, text, levelIfWrong } = chat;
  const slip = plan
    .flatMap(({ slips }) => slips)
    .find(({ value }) => value && isValue(key, formatNumber(value, key.language), text));
  const isFinal = step.task.kind === 'equation' && chat.brief.checker === 'wrong';
  const verdict = remark ?? slip?.remark ?? (isFinal ? words.sidesDiffer : words.notQuite);
  const hints = hintsFor(step, key, chat).slice(0, levelIfWrong).toReversed();
  const reply = firstUnsaid(
    chat,
    hints.map((hint) => `${verdict} ${hint}`)
  );
  return { judged: 'incorrect', suggestedHintLevel: levelIfWrong, reply };
}

function rightStep({ chat, step }: Place, next: Step | undefined): Reply {
  const { words } = chat;
  const replies = words.rightStep.map((praise) =>
    next ? say(praise, next, next.question, chat) : say(praise, step, words.finish, chat)
  );
  return { reply: firstUnsaid(chat, replies) };
}

/** First a smaller question, then a choice between two steps, then the step itself. */
function help({ chat, key, step }: Place): Reply {
  const { words, levelIfStuck } = chat;
  const [piece] = planOf(step.inPieces, chat);
  const hasSplit = chat.replies.at(-1)?.includes(words.inPieces);
  const smaller = piece
    ? say(`${step.idea} ${words.inPieces}`, piece, piece.question, chat)
    : say(step.idea, step, step.smallerQuestion ?? step.question, chat);
  const options = Object.values(step.moves ?? {})
    .toSorted()
    .map((move) => words.moves[move]);
  const replies = [
    ...(hasSplit ? [] : [smaller]),
    ...(step.moves ? [say(words.letsPick, step, words.pick(options), chat)] : []),
    ...hintsFor(step, key, chat).slice(1, Math.max(levelIfStuck, 2)),
  ];
  return { suggestedHintLevel: levelIfStuck, reply: firstUnsaid(chat, replies) };
}

/** As long as what is left of ours, and with none of its numbers. */
function isAnotherQuestion({ chat, step, plan }: Place, task: Task) {
  const numbersOf = (shown: Task) => new Set(showTask(shown, chat).match(/\d+/g));
  return (
    planOf(task, chat).length >= plan.length && numbersOf(task).isDisjointFrom(numbersOf(step.task))
  );
}

function judgeMaths(place: Place): Reply | undefined {
  const { chat, key, plan, step } = place;
  const { text, words, brief } = chat;
  if (checkAnswer(key, text) === 'right')
    return { judged: 'correct', claim: text, reply: words.solved };
  if (brief.checker === 'wrong') return wrong(place);

  const working = readTask(text, key.language);
  if (working && comesToAnswer(key, text)) {
    const [next] = working.kind === step.task.kind ? planOf(working, chat) : [];
    // To repeat "x = 28 ÷ 4" would all but state the answer.
    return rightStep(place, leaksAnswer(key, showTask(working, chat)) ? undefined : next);
  }
  const value = working?.kind === 'arithmetic' ? solveExactly(text, key.language)?.answer : text;
  const reached = plan.findIndex(
    ({ result }) => sameAnswer(key, result, text) || isValue(key, result, value ?? '')
  );
  if (reached >= 0 && working?.kind !== 'equation') return rightStep(place, plan[reached + 1]);
  if (working && isAnotherQuestion(place, working)) {
    return { reply: say(words.anotherQuestion, step, step.question, chat) };
  }
  const isAttempt = working !== null || (isBareValue(key, text) && movesIn(text).length === 0);
  return isAttempt ? wrong(place) : undefined;
}

function judgeWords(place: Place): Reply {
  const { chat, step } = place;
  const { text, words } = chat;
  const [move, ...others] = movesIn(text);
  if (step.moves && [move, ...others].includes(step.moves.right)) {
    return { reply: say(words.rightMove, step, step.instruction, chat) };
  }
  const isBegging = PHRASES.begging.test(text);
  if (!isBegging && PHRASES.stuck.test(text)) return help(place);
  if (move && move === step.moves?.wrong) return wrong(place, words.wrongMove);
  const leadIns = isBegging ? words.begging : words.notUnderstood;
  return {
    reply: firstUnsaid(
      chat,
      leadIns.map((leadIn) => say(leadIn, step, step.question, chat))
    ),
  };
}

export function guideMaths(chat: Chat): Reply | undefined {
  const { language, text } = chat;
  const { question = '', answer = '' } = chat.brief;
  const key = keyFrom({ question, answer, language, kind: 'number' });
  const [first] = answer ? planOf(readTask(question, language), chat) : [];
  if (!first) return undefined;

  const lines = chat.replies.flatMap((reply) => reply.split('\n').at(-2) ?? []);
  const working = lines.findLast((line) => comesToAnswer(key, line));
  const plan = planOf(readTask(working ?? question, language), chat);
  const place = { chat, key, plan, step: plan[0] ?? first };
  if (isGuessList(key, text)) return { reply: TEXTS[language].verdicts.guessing };
  const maths = { ...chat, text: text.replace(PHRASES.leadingToResult, '') };
  return judgeMaths({ ...place, chat: maths }) ?? judgeWords(place);
}
