const SPACED_SIGNS = /\S+(?: [-+−×÷·=<>≤≥≈→] \S+)+/g;
const DIGIT_GROUPS = /(\d) (?=\d{3})/g;
const RELATION = /[=<>≤≥≈→]|\d ?[-+−×÷·] ?[\d(]/;
const WORD = /\p{Ll}{3}|\p{Script=Cyrillic}{2}/u;

// Any longer, and the narrowest bubble would have to break it in the middle of a number.
const LONGEST_UNBROKEN = 16;

/** Stops a line from breaking inside a number or a short formula, as in "x" above "= 4". */
export const keepFormulasWhole = (text: string) =>
  text
    .replace(DIGIT_GROUPS, '$1\u00A0')
    .replace(SPACED_SIGNS, (formula) =>
      formula.length > LONGEST_UNBROKEN ? formula : formula.replaceAll(' ', '\u00A0')
    );

export const isFormula = (line: string) => RELATION.test(line) && !WORD.test(line);
