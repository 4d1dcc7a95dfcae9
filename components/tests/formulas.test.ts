import { isFormula, keepFormulasWhole } from '../chat/formulas';

test.each(['2x + 3 = 11', '3/4 + 1/6', '3(y − 2) = 2y + 1', '2H₂ + O₂ → 2H₂O', 'v = s / t'])(
  '%s is set apart as a formula',
  (line) => expect(isFormula(line)).toBe(true)
);

test.each(['What is 11 − 3?', 'Чи x = 4?', 'Try again.', '1914', ''])('“%s” stays prose', (line) =>
  expect(isFormula(line)).toBe(false)
);

test.each([
  ['Divide by 2: x = 4.', 'Divide by 2: x~=~4.'],
  ['Поглянь: 2x + 3 = 11 і далі', 'Поглянь: 2x~+~3~=~11 і далі'],
  ['Call 0800 1111.', 'Call 0800~1111.'],
  ['So 1200 + 3400 + 5600 = 10200', 'So 1200 + 3400 + 5600 = 10200'],
])('only a short formula is kept on one line in “%s”', (text, kept) => {
  expect(keepFormulasWhole(text).replaceAll('\u00A0', '~')).toBe(kept);
});
