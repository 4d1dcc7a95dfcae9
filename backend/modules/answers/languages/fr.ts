import { french } from 'multilingual-stemmer';
import { toCardinal as toBelgianCardinal } from 'n2words/fr-BE';
import { toCardinal, toOrdinal } from 'n2words/fr-FR';

import type { Vocabulary } from './vocabulary.ts';

export const fr: Vocabulary = {
  cardinals: (value) => [toCardinal(value), toBelgianCardinal(value)],
  ordinal: toOrdinal,
  stem: french,
  ordinalEnding: /e?s?$/,
  inflections: [
    [/^une$/, 'un'],
    [/^(vingt|cent)s$/, '$1'],
  ],
  numbers: { 80: 'huitante' },
  scales: { 12: 'douzaine', 1e3: 'mille', 1e6: 'million millions', 1e9: 'milliard milliards' },
  parts: { 2: 'demi demie demis moitié', 3: 'tiers', 4: 'quart quarts' },
  everyday: 'un une',
  idioms:
    'un par un, une par une, un à un, un peu, de neuf, tous les deux, toutes les deux, à deux, œil neuf, regard neuf',
  signs: {
    '+': 'plus',
    '-': 'moins',
    '±': 'plus ou moins',
    '*': 'fois, multiplié par',
    '/': 'sur',
    '÷': 'divisé par',
    '^': 'puissance, à la puissance, exposant',
    '²': 'au carré',
    '³': 'au cube',
    '√': 'racine carrée de, racine de',
    '%': 'pour cent, pourcent, pourcentage',
    '=': 'égale, égal, égalent, est égal à, est égale à, égal à',
    '<': 'est inférieur à, inférieur à, est plus petit que, plus petit que',
    '>': 'est supérieur à, supérieur à, est plus grand que, plus grand que',
    '≤': 'est inférieur ou égal à, inférieur ou égal à',
    '≥': 'est supérieur ou égal à, supérieur ou égal à, au moins',
    '↓': 'sous zéro, en dessous de zéro',
    π: 'pi',
  },
  units: { t: 'tonne tonnes', '¢': 'centime centimes' },
  times: {
    'H heures et demie': 30,
    'H heure et demie': 30,
    'H heures et quart': 15,
    'H heures moins le quart': -15,
    'H heures moins N': 0,
    'H heures M': 0,
    'H heure M': 0,
    'H heures': 0,
    'H heure': 0,
    'midi et demi': 750,
    midi: 720,
    minuit: 0,
  },
  roles: {
    and: 'et',
    or: 'ou',
    not: "pas non ne n' ni jamais faux fausse",
    yes: 'oui ouais vrai vraie',
    no: 'non faux fausse',
    of: 'de',
    whole: '',
    roughly: 'environ',
    point: 'virgule',
    per: 'par',
    square: 'carré carrés',
    cubic: 'cube cubes',
    morning: 'matin',
    afternoon: 'soir après',
    is: 'est sont était sera serait être vaut valent',
    auxiliary: 'ai as a avons avez ont',
    yields: `fait font donne obtient obtiens obtenir trouve trouves trouver reste essaie
      essaye choisis coche appelle reçoit reçois`,
    answer: 'réponse résultat solution solutions total valeur bonne bon correct correcte juste',
    sought: 'cherché cherchée cherches manquant inconnue',
    given: 'coefficient constante dénominateur numérateur diviseur devant groupes paquets',
    replace: 'remplace remplacer remplaçant place',
    left: '',
    option: 'option choix lettre proposition',
    interrogative: 'combien quel quelle quels quelles quoi comment pourquoi lequel laquelle',
    many: 'combien',
    manyThings: '',
    command: `combien font fait ça vaut que quel quelle est calcule calculer calculez résous
      résoudre résolvez trouve trouver trouvez la le l' valeur résultat de équation si aide moi
      stp salut bonjour`,
    plea: `plaît stp svp dis donne montre marque aide indice sais idée comprends explique
      commencer où abandonne`,
    because: 'parce car puisque',
    particle: "le la les l' un une des du de d' en à au aux dans pour avec par sa son ses",
    filler: `je j' tu il elle on nous ils elles ce c' ça cela s' se ma mon ta ton y que qu'
      qui pense crois dirais peut doit donc alors euh ben oui bien exactement sûrement car
      parce tout aussi`,
    scaffold: `étape étapes indice essai essais question questions partie parties côté côtés
      membres nombre nombres chose choses façons termes exemple fractions équations chiffres
      solutions`,
    numbered: 'étape indice essai question partie exemple exercice',
    only: 'seulement',
    simplify: 'simplifie simplifier simplifiez réduis réduire irréductible',
    notation: 'décimal décimale fraction pourcentage scientifique romains lettres chiffres',
    grammar: `orthographe écrit pluriel singulier féminin participe conjugue conjuguer
      accorde imparfait passé futur article accent correctement`,
    ratio: 'rapport ratio échelle',
    to: 'à pour',
    remainder: 'r reste',
    era: 'siècle année an',
    order: 'ordre range croissant décroissant',
  },
};
