import type { FixedTexts } from './fixed-texts.ts';

export const it: FixedTexts = {
  choose: 'Vedo più esercizi. Su quale lavoriamo? Dimmi il numero o la lettera, oppure scrivilo.',
  unreadable:
    'Non riesco a leggere bene. Puoi rifare la foto da vicino e con una buona luce, oppure scrivere la domanda?',
  off_topic: 'Sono un’IA e aiuto solo con i compiti. A quale domanda stai lavorando?',
  unsafe: 'Mi dispiace, in questo non posso aiutarti. Torniamo ai tuoi compiti.',
  comfort:
    'Grazie per avermelo detto. Tu sei importante, non è colpa tua e non devi tenerti tutto dentro.',
  care: 'Io sono un’IA, e tu meriti l’aiuto di una persona vera. Per favore, parlane oggi con un adulto di cui ti fidi, come un insegnante o un parente con cui ti senti al sicuro.',
  helpline: (numbers) => `Puoi chiamare gratis e parlare con chi ti ascolterà: ${numbers}.`,
  emergency: (number) => `Se sei in pericolo adesso, chiama il ${number}.`,
  localEmergency: 'Se sei in pericolo adesso, chiama il numero di emergenza del tuo Paese.',
  photoRead: (question) => `Leggo: «${question}»`,
  showYourWay: 'Se hai già una risposta, mostrami come l’hai trovata.',
  answerLabel: 'Risposta:',
  verdicts: {
    right: 'Sì, è giusto! Ce l’hai fatta. Ottimo lavoro!',
    rightStep: 'Questo passaggio è giusto!',
    wrong: 'Non ancora, ma non mollare.',
    noAnswer: 'Non vedo ancora la tua risposta.',
    repeated: 'Hai già provato questa risposta, quindi cambiamo punto di vista.',
    guessing: 'Sono più risposte insieme. Scegli quella che ti convince e dimmi perché.',
  },
  nudges: [
    'Che cosa devi trovare, e da dove potresti cominciare?',
    'Quali dati ti dà il testo? Scrivimeli.',
    'Quale regola o idea vista in classe potrebbe servire qui?',
    'Quale piccolo passo puoi fare adesso? Prova solo quello.',
    'Quale parola o simbolo del testo ti confonde di più?',
    'Ti aiuterebbe di più disegnare il problema o guardare l’esempio del libro? Prova e dimmi che cosa noti.',
    'Come spiegheresti la consegna con parole tue?',
    'Qual è la tua ipotesi migliore, e come potresti verificarla?',
  ],
  openers: [
    'Fai con calma.',
    'Riguardiamo insieme.',
    'Le domande difficili richiedono pazienza.',
    'Bloccarsi fa parte dell’imparare.',
  ],
  closers: ['Non serve che sia perfetto.', 'Dimmi che cosa pensi.', 'Qui si può sbagliare.'],
};
