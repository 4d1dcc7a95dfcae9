import { english } from 'multilingual-stemmer';
import { toCardinal, toOrdinal } from 'n2words/en-GB';

import type { Vocabulary } from './vocabulary.ts';

export const en: Vocabulary = {
  cardinals: (value) => [toCardinal(value)],
  ordinal: toOrdinal,
  stem: english,
  ordinalEnding: /s$/,
  inflections: [[/^(two|three|four|five|six|seven|eight|nine|eleven|twelve)e?s$/, '$1']],
  // leaf, leaves; meiosis, meiotic; nucleus, nuclei; gravity, gravitational; hotter, hottest
  stemChanges: [
    [/(ves|fe)$/, 'f'],
    [/(ses|tic)$/, 'sis'],
    [/(i|um|ae?)$/, 'us'],
    [/itation(al)?$/, 'ity'],
    [/est$/, 'er'],
  ],
  numbers: { 0: 'nought', 1: 'once', 2: 'twice' },
  scales: { 12: 'dozen', 100: 'hundred', 1e3: 'thousand', 1e6: 'million', 1e9: 'billion' },
  parts: { 2: 'half halves', 4: 'quarter quarters', 100: 'hundredth hundredths' },
  everyday: 'one once',
  idioms:
    'one by one, this one, that one, which one, each one, another one, one more, one at a time, next one, no one, one another, once more, once again, at once, once you, once we',
  signs: {
    '+': 'plus',
    '-': 'minus, negative, take away',
    '±': 'plus or minus, plus minus',
    '*': 'times, multiplied by',
    '/': 'over, out of',
    '÷': 'divided by',
    '^': 'to the power of, to the power, raised to the power of, raised to, power',
    '²': 'squared',
    '³': 'cubed',
    '√': 'square root of, square root, root, sqrt',
    '%': 'percent, per cent, percentage',
    '=': 'equals, equal, is equal to, equal to',
    '<': 'is less than, less than, is smaller than, smaller than',
    '>': 'is greater than, greater than, is more than, more than, is bigger than, bigger than',
    '≤': 'is less than or equal to, less than or equal to, is at most, at most',
    '≥': 'is greater than or equal to, greater than or equal to, is at least, at least',
    '↓': 'below zero',
    π: 'pi',
  },
  units: {
    mm: 'millimetre millimetres',
    cm: 'centimetre centimetres',
    m: 'metre metres',
    km: 'kilometre kilometres',
    l: 'litre litres',
    ml: 'millilitre millilitres',
    t: 'tonne tonnes ton tons',
    kg: 'kgs',
    lb: 'lbs',
    s: 'secs',
    min: 'mins',
    h: 'hrs',
    $: 'dollar dollars bucks',
    '£': 'pound pounds quid',
    '¢': 'p pence penny',
  },
  times: {
    'half past H': 30,
    'quarter past H': 15,
    'quarter to H': -15,
    'M past H': 0,
    'M minutes past H': 0,
    'N to H': 0,
    'N minutes to H': 0,
    'H oh M': 0,
    "H o'clock": 0,
    noon: 720,
    midday: 720,
    midnight: 0,
  },
  roles: {
    and: 'and',
    or: 'or',
    not: "not no never neither nor isn't aren't wasn't doesn't don't can't cannot wrong incorrect",
    yes: 'yes yeah yep true',
    no: 'no nope false',
    of: 'of',
    whole: '',
    roughly: 'about approximately approx around roughly',
    point: 'point',
    per: 'per an a',
    square: 'square sq squared',
    cubic: 'cubic cubed',
    morning: 'am morning',
    afternoon: 'pm afternoon evening',
    is: "is are was were be it's that's they're",
    auxiliary: 'has have had do does did will would must should could might',
    yields: `get gets got gives give makes make leaves becomes comes try putting put plug
      substitute pick choose select called`,
    answer: `answer answers result solution solutions roots total value correct right works final
      ans`,
    sought: 'missing unknown mystery need want looking',
    given: `coefficient constant denominator numerator divisor front groups lots added
      multiplying next beside`,
    replace: 'replace replacing swap place instead',
    left: 'left remaining',
    option: 'option choice letter',
    interrogative: "what what's which how why where when who",
    many: 'many',
    manyThings: 'many',
    command: `what what's is how much find solve calculate compute evaluate work out for the
      value of if equation please help me can you does do i hi hello with`,
    plea: `please pls plz tell give show say mark help hint hints clue know idk dunno idea stuck
      understand explain start begin`,
    because: 'because cuz coz',
    particle: 'a an the to of in on at for with by from my your his her their',
    filler: `i i'm it this that they he she we you us me there think guess believe say maybe
      probably perhaps so then well ok okay oh um umm erm uh uhh hm hmm hmmm wait oops sorry
      yes yeah either actually just really exactly simply indeed definitely as up sure now
      because since left altogether also still out interesting interested`,
    scaffold: `step steps hint hints attempt attempts tries question questions part parts side
      sides number numbers thing things way ways term terms example fractions equations digits
      idea trick clue solutions`,
    numbered: 'step hint tip attempt question part example exercise level',
    only: 'only exactly just',
    simplify: 'simplify simplest simplified reduce lowest',
    notation: `decimal fraction percent percentage mixed improper standard scientific roman
      words digits figures numerals`,
    grammar: `spell spelling spelt plural singular tense participle comparative superlative
      apostrophe possessive contraction conjugate article accent correctly`,
    ratio: 'ratio scale odds',
    to: 'to',
    remainder: 'r rem remainder',
    era: 'century year',
    order: 'order ascending descending arrange sort',
  },
};
