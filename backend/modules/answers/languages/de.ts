import { german } from 'multilingual-stemmer';
import { toCardinal, toOrdinal } from 'n2words/de-DE';

import type { Vocabulary } from './vocabulary.ts';

export const de: Vocabulary = {
  cardinals: (value) => [toCardinal(value)],
  ordinal: toOrdinal,
  stem: german,
  ordinalEnding: /e(ln|[lmnrs])?$/,
  inflections: [
    [/^ein(e[mnrs]?)?$/, 'eins'],
    [/^ein(?=tausend)/, ''],
    [/fuenf/g, 'funf'],
    [/zwoelf/g, 'zwolf'],
  ],
  // München, Muenchen, Münchner
  stemChanges: [
    [/(?<=[aou])e/g, ''],
    [/ner$/, 'en'],
  ],
  compoundSeam:
    /(?<=\p{L})(?=(?:und)?einhalb)|(?<=ein)(?=halb)|(?<=zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|elf|zwölf|zig)(?=mal)|(?<=ein|zwei|drei)(?=viertel|drittel)|(?<=quadrat|kubik)(?=\p{L}{0,5}meter)/giu,
  numbers: { 1.5: 'anderthalb', 2: 'zwo' },
  scales: {
    12: 'dutzend',
    100: 'hundert',
    1e3: 'tausend',
    1e6: 'million millionen mio',
    1e9: 'milliarde milliarden mrd',
  },
  parts: { 2: 'halb halbe halbes halben hälfte', 100: 'hundertstel', 1000: 'tausendstel' },
  everyday: 'ein eine einem einen einer eines',
  idioms: 'gib acht, in acht, außer acht, eins nach dem anderen, noch eins, gut acht',
  signs: {
    '+': 'plus',
    '-': 'minus',
    '±': 'plus minus, plusminus, plus oder minus',
    '*': 'mal, multipliziert mit',
    '÷': 'geteilt durch, dividiert durch, durch',
    '^': 'hoch',
    '²': 'zum quadrat',
    '√': 'wurzel aus, wurzel von, quadratwurzel aus, wurzel',
    '%': 'prozent, prozentsatz',
    '=': 'ist gleich, gleich',
    '<': 'ist kleiner als, kleiner als',
    '>': 'ist größer als, größer als',
    '≤': 'ist kleiner oder gleich, kleiner oder gleich, kleiner gleich, höchstens',
    '≥': 'ist größer oder gleich, größer oder gleich, größer gleich, mindestens',
    '↓': 'unter null',
    π: 'pi',
  },
  units: { t: 'tonne tonnen', d: 'tagen', m: 'metern', km: 'kilometern', '°': 'grad' },
  times: {
    'halb H': -30,
    'viertel nach H': 15,
    'viertel vor H': -15,
    'M nach H': 0,
    'N vor H': 0,
    'H uhr M': 0,
    'H : M uhr': 0,
    'H uhr': 0,
    mittag: 720,
    mitternacht: 0,
  },
  roles: {
    and: 'und',
    or: 'oder',
    not: 'nicht nein kein keine nie weder falsch',
    yes: 'ja wahr richtig',
    no: 'nein nee falsch',
    of: 'von',
    whole: 'ganze',
    roughly: 'etwa ungefähr rund ca',
    point: 'komma',
    per: 'pro je',
    square: 'quadrat',
    cubic: 'kubik',
    morning: 'morgens vormittags',
    afternoon: 'nachmittags abends',
    is: 'ist sind war wäre sein lautet beträgt heißt',
    auxiliary: 'habe hast hat haben wird muss müsste könnte',
    yields: `ergibt ergeben macht erhältst erhält erhalten bekommst kommt bleibt bleiben
      probiere probier versuche wähle nimm nennt bekommt`,
    answer: 'antwort ergebnis lösung lösungen wert richtig richtige korrekt stimmt',
    sought: 'gesuchte suchst fehlende unbekannte',
    given: 'koeffizient konstante nenner zähler divisor vor gruppen',
    replace: 'setze setzt einsetzen ersetze statt',
    left: 'übrig',
    option: 'option möglichkeit buchstabe',
    interrogative: 'was wie wieviel viel welche welcher welches warum wo wer',
    many: 'viele',
    manyThings: 'viele',
    command: `was wie viel wieviel ist sind ergibt macht berechne rechne aus löse bestimme finde
      nach auf die den gleichung wert von wenn bitte hilf mir hallo`,
    plea: `bitte sag sage verrate gib zeig zeige markiere hilf hilfe tipp hinweis weiß ahnung
      verstehe erkläre fange`,
    because: 'weil denn',
    particle: 'der die das den dem des ein eine einen einem einer zu in im an am um für mit von',
    filler: `ich du er sie es wir man sich meine deine glaube denke vielleicht
      wahrscheinlich also dann äh ähm ja doch genau einfach wohl tatsächlich entweder dass
      heraus raus weil insgesamt jetzt übrig da auch`,
    scaffold: `schritt schritte schritten tipp hinweis versuch versuche frage fragen teil
      teile seite seiten zahl zahlen dinge wege terme beispiel brüche gleichungen ziffern
      lösungen`,
    numbered: 'schritt tipp hinweis versuch frage teil beispiel aufgabe',
    only: 'nur genau',
    simplify: 'kürze kürzen gekürzt vereinfache vereinfachen',
    notation: `dezimalzahl dezimalbruch bruch prozent gemischte wissenschaftlicher
      zehnerpotenz römischen worten ziffern`,
    grammar: `schreibt schreibweise plural mehrzahl singular einzahl präteritum perfekt
      partizip konjunktiv konjugiere komparativ superlativ dativ genitiv akkusativ artikel`,
    ratio: 'verhältnis maßstab',
    to: 'zu',
    remainder: 'r rest',
    era: 'jahrhundert jahr',
    order: 'ordne sortiere reihenfolge',
  },
};
