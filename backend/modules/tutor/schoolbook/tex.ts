import temml from 'temml';
import { mathmlToText } from './mathml.ts';

const GROUP = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}`;
const DELIMITED = /\$\$([^]+?)\$\$|\\\[([^]+?)\\\]|\\\(([^]+?)\\\)/g;
/** Prices don't pair up: in "$5 and $6" a digit follows the second sign, in "5$ et 6$" one leads. */
const BETWEEN_DOLLARS =
  /(?<![\\\d])\$(\S(?:[^$\n]*?[^\s$\\])?|(?<!\d \$) [^$\n]*[=\\^][^$\n]* )\$(?!\d)/g;
const BARE_SCRIPT = new RegExp(
  String.raw`(?<=[\p{L}\p{N})])(?:[\^_]${GROUP}|\^\\circ|(\^-?|_)(\d+)(?![.,]?\d))`,
  'gu'
);
const BARE_COMMAND = new RegExp(String.raw`\d?\\[a-zA-Z]+(?:\[\w+\])?(?:${GROUP})*`, 'g');
/** With one backslash, JSON reads \frac as a form feed and "rac", and \times as a tab and "imes". */
const SWALLOWED_ESCAPE = /[\f\b](?=[a-z])|\t(?=imes|ext|heta|frac)|\r(?=ight)|\n(?=eq\b)/g;
const ATOM_COUNT = /(?<=[a-z)])\d+/gi;

function render(tex: string) {
  try {
    const source = tex
      .replace(/(?<!\\)%/g, '\\%')
      .replace(/(?<!\\), /g, ',\\ ')
      .replace(/\\ce(\{[^{}]*\})/g, (_, formula: string) => formula.replace(ATOM_COUNT, '_{$&}'));
    return mathmlToText(temml.renderToString(source, { throwOnError: true }));
  } catch {
    return tex.replace(/\\[a-zA-Z]*|[{}]/g, ' ').trim();
  }
}

const isProse = (text: string) => !/[\\^_]/.test(text) && /\p{L}{2,} +\p{L}{2,}/u.test(text);

export const convertTex = (text: string) =>
  text
    .replace(SWALLOWED_ESCAPE, (control) => JSON.stringify(control).slice(1, -1))
    .replace(DELIMITED, (delimited) => render(delimited.slice(2, -2)))
    .replace(BETWEEN_DOLLARS, (whole, tex: string) => (isProse(tex) ? whole : render(tex)))
    .replace(BARE_SCRIPT, (script) => render(`{}${script.charAt(0)}{${script.slice(1)}}`))
    .replace(BARE_COMMAND, render)
    .replace(/\\[()[\]]/g, '');
