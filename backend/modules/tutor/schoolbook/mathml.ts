import { DomUtils, parseDocument } from 'htmlparser2';

type Node = ReturnType<typeof parseDocument>['children'][number];

/** Unicode decomposes each of these to its plain form, which makes the table to look them up. */
const byPlainForm = (forms: string) =>
  new Map(Array.from(forms, (form) => [form.normalize('NFKC'), form]));

const RAISED = byPlainForm('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉⁱᵏᵐⁿᵖᵗˣʸ').set('∘', '°').set('′', '′');
const LOWERED = byPlainForm('₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑᵢₖₘₙₚₜₓ');
const FRACTIONS = byPlainForm('½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞');
const ROOTS = new Map([
  ['3', '∛'],
  ['4', '∜'],
]);
const SPACED_OPERATOR = /^[-+−±×÷⋅·=≠≈<>≤≥→⇒⟹⇔⇌∈]$/;
const INVISIBLE = /\p{Cf}|\p{Variation_Selector}/gu;

const grouped = (text: string) =>
  /^([\p{N}.,]+|\p{L}\p{No}*|√\w+|\([^()]*\))$/u.test(text) ? text : `(${text})`;

function script(text: string, forms: Map<string, string>, mark: string) {
  const letters = Array.from(text.replaceAll(' ', ''), (letter) => forms.get(letter));
  return letters.every(Boolean) ? letters.join('') : mark + grouped(text);
}

function fraction(above: string, below: string, { prev, next }: Node) {
  const single = FRACTIONS.get(`${above}⁄${below}`);
  if (single) return single;
  const slashed = `${grouped(above)}/${grouped(below)}`;
  if (next && /^[\p{L}(]/u.test(DomUtils.textContent(next))) return `(${slashed})`;
  return prev && /\d$/.test(DomUtils.textContent(prev)) ? ` ${slashed}` : slashed;
}

function write(node: Node): string {
  if (!('attribs' in node)) return DomUtils.textContent(node).replace(INVISIBLE, '');
  const parts = node.children.map(write);
  const whole = parts.join('');
  const [first = '', second = '', third = ''] = parts.map((part) => part.trim());

  switch (node.name) {
    case 'mfrac':
      return fraction(first, second, node);
    case 'msqrt':
      return `√${grouped(whole.trim())}`;
    case 'mroot':
      return (ROOTS.get(second) ?? `${script(second, RAISED, '')}√`) + grouped(first);
    case 'msup':
      return first + script(second, RAISED, '^');
    case 'msub':
      return first + script(second, LOWERED, '_');
    case 'msubsup':
      return first + script(second, LOWERED, '_') + script(third, RAISED, '^');
    case 'mo':
      if (whole === '∗') return ' × ';
      return SPACED_OPERATOR.test(whole) && node.attribs.form !== 'prefix' ? ` ${whole} ` : whole;
    case 'mspace':
      return ' ';
    case 'mtr':
      return `${parts.join(' ')}\n`;
    default:
      return whole;
  }
}

/** MathML on one line, in the characters that a phone can show and read aloud. */
export const mathmlToText = (mathml: string) =>
  parseDocument(mathml, { xmlMode: true })
    .children.map(write)
    .join('')
    .replace(/[\u{1D400}-\u{1D7FF}]/gu, (styled) => styled.normalize('NFKC'))
    .replace(/[^\S\n]+/g, ' ')
    .trim();
