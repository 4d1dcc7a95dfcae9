import { expect, test } from 'vitest';
import { toSchoolbook } from '../schoolbook/index.ts';
import { splitSteps } from '../schoolbook/steps.ts';

const tex = String.raw;

test.each([
  [tex`What is $x^2 + \frac{1}{2}$?`, 'What is x² + ½?'],
  [tex`Try \(\sqrt{2} \times 3\).`, 'Try √2 × 3.'],
  [tex`\[ \frac{x+1}{2y} \le -4 \]`, '(x + 1)/(2y) ≤ −4'],
  [tex`$$2\frac{5}{11}$$`, '2 5/11'],
  [tex`$\frac{5}{11}x$`, '(5/11)x'],
  [tex`$\text{H}_2\text{O}$ and \ce{CO2}`, 'H₂O and CO₂'],
  [tex`$90^\circ$ or $\sqrt[3]{x+1}$`, '90° or ∛(x + 1)'],
  [tex`$\boxed{\mathbf{42}}$`, '42'],
  [tex`$ x = 4 $ and $5$`, 'x = 4 and 5'],
  [tex`$(1, 2)$ and $3{,}5$ and $3,5$`, '(1, 2) and 3,5 and 3,5'],
  [tex`3 \times \frac{3}{4} \cdot \pi`, '3 × ¾ ⋅ π'],
  [tex`\left(2 + 3\right)`, '(2 + 3)'],
  ['x^2, 10^{-3} and H_2O', 'x², 10⁻³ and H₂O'],
  ['$2 \times \frac{1}{3}$', '2 × ⅓'],
  [tex`$\nosuchcommand{7}$`, '7'],
  [tex`It costs \$5, or $20\%$ more`, 'It costs $5, or 20% more'],
  ['**Well done!** Now *think* about `x` and __y__.', 'Well done! Now think about x and y.'],
  ['**2*3** is next', '2*3 is next'],
  ['## Hint\n- first idea\n* second idea', 'Hint\n• first idea\n• second idea'],
  ['See [this page](https://example.com/a).', 'See this page.'],
])('%s reads as %s', (written, read) => {
  expect(toSchoolbook(written)).toBe(read);
});

test.each([
  '2*3*4',
  '2 * 3 * 4',
  '(1+2)*3*(4+5)',
  'a*b*c and 2**3',
  'A pen costs $5 and a book $12.',
  'Is it $5+$3, or $5-$3?',
  'Un stylo coûte 5$ et un livre 12$.',
  '5 $ + 3 $ = 8 $',
  'Fill the gap: she ___ to school and ___ home.',
  '- 5 + 3',
  'x > 3, so {4, 5} fits',
])('%s stays as it is', (text) => {
  expect(toSchoolbook(text)).toBe(text);
});

test.each([
  ['1. Take 3 away.\n2x = 8\n2. Halve it.', ['Take 3 away.\n2x = 8', 'Halve it.']],
  ['1. Divide by 2. Then look. 2. Add 3. 3. Done.', ['Divide by 2. Then look.', 'Add 3.', 'Done.']],
  ['Крок 1: Відніми.\nКрок 2: Поділи.', ['Відніми.', 'Поділи.']],
  ['Take 3 away.\n\n2.5 is left.', ['Take 3 away.', '2.5 is left.']],
])('the steps of %j', (explanation, steps) => {
  expect(splitSteps(explanation)).toEqual(steps);
});
