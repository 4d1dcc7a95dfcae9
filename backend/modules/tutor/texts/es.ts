import type { FixedTexts } from './fixed-texts.ts';

export const es: FixedTexts = {
  choose: 'Veo varios ejercicios. ¿Con cuál trabajamos? Dime su número o su letra, o escríbelo.',
  unreadable:
    'No consigo leerlo bien. ¿Puedes hacer otra foto, de cerca y con buena luz, o escribir la pregunta?',
  off_topic: 'Soy una IA y solo ayudo con las tareas de clase. ¿En qué pregunta estás trabajando?',
  unsafe: 'Lo siento, con eso no puedo ayudarte. Volvamos a tus tareas.',
  comfort:
    'Gracias por contármelo. Tú importas, no es culpa tuya y no tienes que pasar por esto sin ayuda.',
  care: 'Soy una IA, y mereces el apoyo de una persona de verdad. Por favor, cuéntaselo hoy a una persona adulta de confianza, como alguien de tu colegio o un familiar con quien te sientas a salvo.',
  helpline: (numbers) => `Puedes llamar gratis y hablar con alguien que te escuchará: ${numbers}.`,
  emergency: (number) => `Si estás en peligro ahora mismo, llama al ${number}.`,
  localEmergency: 'Si estás en peligro ahora mismo, llama al número de emergencias de tu país.',
  photoRead: (question) => `Leo esto: «${question}»`,
  showYourWay: 'Si ya tienes una respuesta, enséñame cómo has llegado a ella.',
  answerLabel: 'Respuesta:',
  verdicts: {
    right: '¡Sí, eso es! Lo has conseguido. ¡Muy bien!',
    rightStep: '¡Ese paso está bien!',
    wrong: 'Todavía no, pero sigue intentándolo.',
    noAnswer: 'Todavía no veo tu respuesta.',
    repeated: 'Ya has probado esa respuesta, así que mirémoslo de otra forma.',
    guessing: 'Son varias respuestas a la vez. Elige la que más te convenza y dime por qué.',
  },
  nudges: [
    '¿Qué te piden encontrar y por dónde podrías empezar?',
    '¿Qué datos te da el enunciado? Escríbemelos.',
    '¿Qué regla o idea de clase podría servir aquí?',
    '¿Qué pequeño paso puedes dar ahora? Prueba solo ese paso.',
    '¿Qué palabra o signo del enunciado te confunde más?',
    '¿Qué te ayudaría más: dibujar el problema o mirar el ejemplo del libro? Pruébalo y dime qué ves.',
    '¿Cómo explicarías la tarea con tus propias palabras?',
    '¿Cuál es tu mejor idea y cómo podrías comprobarla?',
  ],
  openers: [
    'Tómate tu tiempo.',
    'Vamos a mirarlo otra vez.',
    'Las preguntas difíciles piden paciencia.',
    'Atascarse es parte de aprender.',
  ],
  closers: ['No tiene que ser perfecto.', 'Cuéntame qué piensas.', 'Aquí puedes equivocarte.'],
};
