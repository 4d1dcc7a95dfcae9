import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { languageToRead, LEXICONS, type Lexicon } from '../languages/lexicon.ts';
import { MAX_TEXT_LENGTH, MAX_TOKENS } from '../limits.ts';
import { unknownsOf } from '../maths/expression.ts';
import type { Amount, Span } from './amounts.ts';
import { mergeFractions, mergeWholeNumbers } from './number-words.ts';
import { toPlainText } from './plain-text.ts';
import { scan } from './scan.ts';
import { findStatements, isFull, type Statement } from './statements.ts';
import { markSymbols, mergeSpokenSigns, ratiosAsFractions } from './symbols.ts';
import { mergeTimes } from './times.ts';
import { isSign, type Token } from './token.ts';

/** What the question settles about the texts around it. */
export type Context = {
  language: LessonLanguage;
  /** Letters that are unknowns, so that "5m" is no length. */
  unknowns?: ReadonlySet<string>;
  /** What "12:30" is, when it is no division. */
  colon?: 'time' | 'ratio';
  /** The "quarters" of "How many quarters make 2?", which an answer counts and does not divide by. */
  counted?: string;
  /** The stems of those words of a short answer that are fillers anywhere else. */
  keywords?: string[];
};

export type Reading = {
  tokens: Token[];
  statements: Statement[];
  amounts: Amount[];
  lexicon: Lexicon;
  /** Whether the text went on beyond a limit. */
  isCutShort: boolean;
};

const COMMA_OF_POINT = /(?<=\(-?\d{1,3}),(?=\d\d?\))/g;
const DOT_OF_TIME = /(?<=\b\d\d?)\.(?=[0-5]\d(?!\d))/g;

function readAfresh(
  source: string,
  { language, unknowns = new Set(), colon, counted, keywords = [] }: Context
): Reading {
  let text = toPlainText(source.slice(0, MAX_TEXT_LENGTH));
  const spoken = languageToRead(text, language);
  const lexicon = LEXICONS[spoken];
  if (lexicon.compoundSeam) text = text.replace(lexicon.compoundSeam, ' ');
  if (language === 'en') text = text.replace(COMMA_OF_POINT, ', ');
  if (colon === 'time') text = text.replace(DOT_OF_TIME, ':');

  const scanned = scan(text.slice(0, MAX_TEXT_LENGTH), spoken, language);
  let tokens = scanned.slice(0, MAX_TOKENS);
  if (counted) tokens = tokens.filter(({ raw }) => lexicon.stem(raw) !== lexicon.stem(counted));
  tokens = mergeWholeNumbers(mergeSpokenSigns(tokens, lexicon), lexicon);
  if (colon === 'time') tokens = mergeTimes(tokens, lexicon);
  if (colon === 'ratio') tokens = ratiosAsFractions(tokens, lexicon);
  if (keywords.length > 0) {
    tokens = tokens.map((token) => ({
      ...token,
      isKeyword: keywords.includes(lexicon.stem(token.raw)),
    }));
  }
  const reading = readTokens(
    markSymbols(mergeFractions(tokens, lexicon), lexicon, unknowns),
    lexicon
  );
  const isTooLong =
    Math.max(source.length, text.length) > MAX_TEXT_LENGTH || scanned.length > MAX_TOKENS;
  return isTooLong ? { ...reading, isCutShort: true } : reading;
}

// The checker puts several questions in a row to one message.
let last: { source: string; context: Context; reading: Reading } | undefined;

/** The one reader of notation: questions, keys, children's messages and the tutor's replies. */
export function read(source: string, context: Context): Reading {
  if (last?.context !== context || last.source !== source) {
    last = { source, context, reading: readAfresh(source, context) };
  }
  return last.reading;
}

export function readTokens(tokens: Token[], lexicon: Lexicon): Reading {
  const statements = findStatements(tokens, lexicon);
  const amounts = statements.flatMap(({ terms }) => terms);
  return { tokens, statements, amounts, lexicon, isCutShort: isFull(amounts) };
}

export function splitReading(
  { tokens, lexicon }: Reading,
  isSeparator: (token: Token) => boolean
): Reading[] {
  const items: Token[][] = [[]];
  for (const token of tokens) {
    if (isSeparator(token)) items.push([]);
    else items.at(-1)?.push(token);
  }
  return items.filter((item) => item.length > 0).map((item) => readTokens(item, lexicon));
}

export function splitList(text: Reading): Reading[] {
  return splitReading(
    text,
    (token) => isSign(token, ',;/?\n') || text.lexicon.hasRole(token, 'or')
  );
}

/** The tokens that belong to none of the spans. */
export function tokensOutside(tokens: Token[], spans: Span[]): Token[] {
  const inside = new Set(spans.flatMap(({ start, end }) => tokens.slice(start, end)));
  return tokens.filter((token) => !inside.has(token));
}

export function unknownsIn(amounts: Amount[]): Set<string> {
  return new Set(amounts.flatMap(({ expression }) => unknownsOf(expression)));
}
