type Rewrite = [RegExp, string | ((match: string, ...groups: string[]) => string)];

const MAX_TEX_NESTING = 8;
const TEX_SIGNS = new Map(
  Object.entries({
    times: '×',
    cdot: '·',
    div: '÷',
    pm: '±',
    pi: 'π',
    infty: '∞',
    in: '∈',
    approx: '≈',
    le: '≤',
    leq: '≤',
    leqslant: '≤',
    ge: '≥',
    geq: '≥',
    geqslant: '≥',
    lt: '<',
    gt: '>',
    ne: '≠',
    neq: '≠',
    sqrt: '√',
    Omega: 'Ω',
    Rightarrow: '→',
    implies: '→',
    to: '→',
  })
);

const TEX_FRAME: Rewrite[] = [
  // A dollar sign is TeX only as one of a pair that hugs its formula.
  [/\$\$|\\[()[\]]|\\(?:left|right)(?![a-z])|\\!/g, ''],
  [/(?<![\\\d])\$(?!\s)([^$\n]{1,300})(?<![\s\\])\$(?!\d)/g, '$1'],
  [/\{,\}/g, ','],
  [/\^\{?\\circ\}?/g, '°'],
  [/\\[,;: ]|~/g, ' '],
  [/\\([%$])/g, '$1'],
  [/\\[dt]?frac ?(\d)(\d)/g, '\\frac{$1}{$2}'],
];

// Each rewrites the innermost groups only, so they run until nothing changes.
const TEX_GROUPS: Rewrite[] = [
  [/\\[dt]?frac\{(-?\d+)\}\{(\d+)\}/g, ' $1/$2 '],
  [/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))'],
  [/\\sqrt\[(\d+)\]\{([^{}]*)\}/g, '(($2)^(1/$1))'],
  [/\\sqrt\{([^{}]*)\}/g, '√($1)'],
  [/∜(\d+|\p{L}|\([^()]*\))/gu, '(($1)^(1/4))'],
  [/\\overline\{(\d+)\}/g, '($1)'],
  [/\\(?:text|math|boxed|mbox|operatorname)[a-z]*\{([^{}]*)\}/g, '$1'],
  [/\^\{(\d+)\}/g, '^$1'],
  [/\^\{([^{}]*)\}/g, '^($1)'],
  [/_\{([^{}]*)\}/g, '$1'],
];

const CHARACTERS: Rewrite[] = [
  [/\\([a-zA-Z]*)/g, (_, name) => TEX_SIGNS.get(name) ?? ' '],
  [/\p{Cf}|\uFE0F|\u20E3/gu, ''],
  // NFKC would turn 10³ into 103 and 1½ into 11/2.
  [/[⁻⁺]?[⁰¹²³⁴-⁹]+/g, (power) => `^${power}`],
  [/[¼-¾⅐-⅞]/g, ' $&'],
  [/(?<=\d ?)º/g, '°'],
  [/[’ʼ‘´]|(?<=\p{L})`(?=\p{L})/gu, "'"],
];

const SPELLINGS: Rewrite[] = [
  [/[^\S\n]+/g, ' '],
  [/[−–‐‑‒]|(?<![\p{L}\d])—(?=\d)/gu, '-'],
  [/[⁄∕]/g, '/'],
  [/(?<=^|= ?),(?=\d)/g, '0.'],
  // An ion's charge has its sign last.
  [/(?<=^|\p{L} )(\d)([+-])(?=[.!?]|$)/gu, '$2$1'],
  [/(?<!\d ?|\p{L})-([$€£₴])(?=\d)/gu, '$1-'],
  [/\ban? (?=\w+ and a (?:half|quarter))/gi, '1 '],
  [/(?<![\p{L}\d)*])(\*{1,3})(?![\s*])([^*\n]{1,200})(?<!\s)\1(?![\d(])/gu, '$2'],
  [/(?<=[\p{L}\d)])\*\*(?=[\d(-])/gu, '^'],
  [/(?<=\p{L})_(?=\d)|`|\*\*|(?<!_)_{1,2}(?=[\p{L}\d])|(?<=[\p{L}\d])_+/gu, ''],
  [/[×·⋅∙•]/g, '*'],
  [/==/g, '='],
  [/<=|=<|⩽/g, '≤'],
  [/>=|⩾/g, '≥'],
  [/!=|=\/=/g, '≠'],
  [/[=-]>|⇒/g, '→'],
  [/\+\/-|(?<![\p{L}\d)] ?)\+-/gu, '±'],
  [/(?<=\d)[eE]([+-]?\d+)/g, '*10^$1'],
  [/° ?[CС](?!\p{L})/giu, '°'],
  [/(?<=(?:degr|grad|stop|градус)\p{L}{0,3}) (?:celsius|celsjusza|цельсія)/giu, ''],
  [/(?<=\d ?)q([ck]?m)\b/g, ' $1^2'],
  [/(?<![a-z])(?:kph|kmh)\b/g, 'km/h'],
  [/(?<![a-z])mph\b/g, 'mile/h'],
  [/(?<=\d)'(?=\d\d?(?![\d"']))/g, ','],
  [/° ?F(?!\p{L})|degrees fahrenheit/giu, '℉'],
  [/(?<![\p{L}.])([ap])\. ?m\b\.?/giu, '$1m'],
  [/(?<!\p{L})(кв|куб|sq|тис|tys|грн|год|godz)\./gu, '$1 '],
  [/\bz\. ?B\./g, 'zB'],
  [
    /(?<=\d[.,]\d{0,3}?)(\d{1,3}?)\1{1,20}\.\.\.|(?<=\d\.)(\d)\2{0,20} (?:recurring|repeating)/g,
    '($1$2)',
  ],
  [/(?<=\d)(?:st|nd|rd|th|ème|er)(?!\p{L})|(?<=\b[IVX]{1,6})(?:e|ème)(?= siècle)/gu, ''],
  [/(?<=\d) ?r(?=\d)/gi, ' r '],
  [/(?<!\p{L})\p{L} ?[=∈] ?(?=\{)|\b[SL] ?= ?(?=[[\]])/gu, ''],
  // The roots x₁ and x₂ are values of one unknown.
  [/(?<![\p{L}\d] ?[*/+-]|[\p{L}\d])(?<!\d )([xх])(?:1,2|[123])(?= ?=)/giu, '$1'],
];

const BOUND = String.raw`([+-]?(?:∞|\d[\d./]*(?:,\d+(?=[;)\]]))?))`;
const INTERVAL = new RegExp(
  String.raw`(?:(\p{L}) ?[∈є] ?)?([[(\]]) ?${BOUND} ?[;,] ?${BOUND} ?([[)\]])`,
  'gu'
);

function intervalAsInequality(interval: string, ...groups: (string | undefined)[]): string {
  const [name, open, low = '', high = '', close] = groups;
  const isPoint = !name && open === '(' && close === ')' && !interval.includes('∞');
  if (isPoint) return interval;
  const from = low.includes('∞') ? '' : `${low} ${open === '[' ? '≤' : '<'} `;
  const to = high.includes('∞') ? '' : ` ${close === ']' ? '≤' : '<'} ${high}`;
  return from + (name ?? 'x') + to;
}

function rewrite(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, to]) =>
      typeof to === 'string' ? result.replace(pattern, to) : result.replace(pattern, to),
    text
  );
}

/** Takes TeX, Markdown and the many Unicode ways to write a sign down to one spelling each. */
export function toPlainText(source: string): string {
  let text = rewrite(source, TEX_FRAME);
  for (let depth = 0; depth < MAX_TEX_NESTING && text.includes('{'); depth++) {
    text = rewrite(text, TEX_GROUPS);
  }
  text = rewrite(rewrite(text, CHARACTERS).normalize('NFKC'), SPELLINGS);
  return text.replace(INTERVAL, intervalAsInequality).trim();
}
