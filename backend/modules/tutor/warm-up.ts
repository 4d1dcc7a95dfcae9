import { LESSON_LANGUAGES } from '../../../schemas/languages.ts';
import { checkAnswer, keyFrom, leaksAnswer, solveExactly } from '../answers/index.ts';
import { languageOf } from './language.ts';
import { toSchoolbook } from './schoolbook/index.ts';
import { TEXTS } from './texts/index.ts';

/**
 * Compiles the checker's and the guard's patterns before the first child waits for them. A process
 * that is started at homework hour would otherwise begin with a queue.
 */
export function warmUpTutor() {
  for (const language of LESSON_LANGUAGES) {
    for (const words of TEXTS[language].nudges) {
      const question = toSchoolbook('$\\frac{x}{2} + 3 = 5$');
      solveExactly(question, languageOf(words, language));
      for (const answer of ['4', 'Canberra']) {
        const key = keyFrom({ question, answer, language });
        checkAnswer(key, 'x = 5');
        leaksAnswer(key, `${words} ${question}`);
      }
    }
  }
}
