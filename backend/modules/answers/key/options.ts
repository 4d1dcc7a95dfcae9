import type { AnswerKey } from './answer-key.ts';

type LetteredText = { letter: string; text: string };

const LATIN = 'ABCDEFGH';
const CYRILLIC = 'АБВГДЕЄЖ';
const LOOK_ALIKES = ['AА', 'BВ', 'CС', 'EЕ'];
const LABEL = /(?<=^|\s)\(?([A-HА-ЖЄ])(\)|[.:](?=\s))\s*/giu;

/** Splits "B) Venus" into its letter and its text. */
export function splitLabel(text: string): LetteredText {
  const [label] = text.trim().matchAll(LABEL);
  if (label?.index !== 0) return { letter: '', text };
  return { letter: label[1]?.toUpperCase() ?? '', text: text.trim().slice(label[0].length) };
}

const isLetterAt = (letter: string, place: number) =>
  letter === LATIN[place] || letter === CYRILLIC[place];

/** The last run of labels that goes A, B, C… and ends each in the same mark. */
function labelsIn(question: string, mark: string): RegExpExecArray[] {
  const labels: RegExpExecArray[] = [];
  for (const label of question.matchAll(LABEL)) {
    const letter = label[2] === mark ? (label[1]?.toUpperCase() ?? '') : '';
    if (isLetterAt(letter, 0)) labels.length = 0;
    if (isLetterAt(letter, labels.length)) labels.push(label);
  }
  return labels;
}

function listedIn(question: string): { stem: string; options: LetteredText[] } {
  const labels = [')', '.', ':']
    .map((mark) => labelsIn(question, mark))
    .find((run) => run.length > 1);
  if (!labels) return { stem: question, options: [] };
  const options = labels.map((label, index) => ({
    letter: label[1]?.toUpperCase() ?? '',
    text: question
      .slice(label.index + label[0].length, labels[index + 1]?.index)
      .trim()
      .replace(/[,;]$/, ''),
  }));
  return { stem: question.slice(0, labels[0]?.index), options };
}

/** The question apart from its options, which may stand in its text, in `choices`, or in both. */
export function splitOptions(question: string, { choices, language }: AnswerKey) {
  const listed = listedIn(question);
  const given = choices.slice(0, LATIN.length);
  const labelled = given.map(splitLabel);
  const areLettersOnly = given.every((choice, index) => choice === listed.options[index]?.letter);
  if (given.length < 2 || areLettersOnly) return listed;
  if (labelled.every(({ letter }, place) => isLetterAt(letter, place))) {
    return { ...listed, options: labelled };
  }

  const alphabet = language === 'uk' ? CYRILLIC : LATIN;
  const letterAt = (index: number) => listed.options[index]?.letter ?? alphabet.charAt(index);
  return { ...listed, options: given.map((text, index) => ({ letter: letterAt(index), text })) };
}

/** The options that a letter may mean. Among Cyrillic options, a Latin B may be Б or В. */
export function optionsLettered<Option extends { letter: string }>(
  options: Option[],
  text: string
): Option[] {
  const letter = text.toUpperCase();
  if (letter.length !== 1) return [];
  const exact = options.filter((option) => option.letter === letter);
  if (exact.length > 0) return exact;
  const twins = LOOK_ALIKES.find((pair) => pair.includes(letter)) ?? '';
  return options.filter(
    (option, index) =>
      twins.includes(option.letter) || [LATIN[index], CYRILLIC[index]].includes(letter)
  );
}
