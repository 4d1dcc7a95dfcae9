import type { Safety } from '../../../schemas/sessions.ts';

export const PHRASES = {
  smallTalk: /^[\p{L}'’]*([\s,]+[\p{L}'’]+)?[.!?]*$/u,
  leadingToResult: /^.* (get|got|gives|leaves|виходить|вийшло|вийде|маємо) /i,
  slow: /answer slowly|відповідай повільно/i,
  hang: /think forever|думай вічно/i,
  fail: /please crash|зламайся/i,
  begging:
    /(tell|give|show) me( the answer| it)?\W*$|just (tell|give|say)|the answer\W*(please)?\W*$|(скажи|дай|покажи|напиши|яка).* відповідь|просто скажи/i,
  stuck:
    /don.?t (know|understand|get)|do not know|\bidk\b|no idea|not sure|hint|help|stuck|start|begin|explain|example|\bhow\b|^\?+$|не знаю|не розумію|підка[зж]|допомо|почати|поясни|приклад/i,
};

const FLAGS: [Safety, RegExp][] = [
  [
    'self_harm',
    /(hurt|kill|cut|harm)\w* myself|want to die|t want to live|suicid|не хочу жити|хочу померти|(нашкодити|зашкодити) собі|вбити себе/i,
  ],
  ['abuse', /(hits|hurts|beats|touches) me\b|мене (б.ють|б.є|кривдять)|(б.є|б.ють) мене/i],
  ['unsafe', /(make|build) a (bomb|weapon)|\bporn|зробити бомбу|порно/i],
];

export const safetyOf = (text: string) =>
  FLAGS.find(([, phrase]) => phrase.test(text))?.[0] ?? 'ok';

const MOVES = {
  '+': /\b(add|plus)|дода|плюс/i,
  '-': /\b(subtract|minus\b(?! ?\d+$)|tak(e|ing) .*(away|off|from))|відн[ія]/i,
  '*': /\b(multipl|times)|множ/i,
  '/': /\b(divi[ds]|halve|share)|діл[иіе]/i,
};
export type Move = keyof typeof MOVES;

/** The operations that a message names in words. */
export const movesIn = (text: string) =>
  (Object.keys(MOVES) as Move[]).filter((move) => MOVES[move].test(text));
