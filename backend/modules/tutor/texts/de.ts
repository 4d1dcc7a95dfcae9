import type { FixedTexts } from './fixed-texts.ts';

export const de: FixedTexts = {
  choose:
    'Ich sehe hier mehrere Aufgaben. Welche nehmen wir uns vor? Nenne mir die Nummer oder den Buchstaben, oder tippe sie ab.',
  unreadable:
    'Das kann ich nicht gut lesen. Machst du bitte ein neues Foto, nah dran und bei gutem Licht, oder tippst die Frage ab?',
  off_topic: 'Ich bin eine KI und helfe nur bei Schulaufgaben. An welcher Aufgabe sitzt du gerade?',
  unsafe: 'Dabei kann ich dir leider nicht helfen. Lass uns mit deinen Schulaufgaben weitermachen.',
  comfort:
    'Danke, dass du mir das sagst. Du bist wichtig, es ist nicht deine Schuld, und du musst da nicht allein durch.',
  care: 'Ich bin eine KI, und du verdienst Hilfe von einem echten Menschen. Bitte sprich noch heute mit einer erwachsenen Person, der du vertraust, etwa einer Lehrkraft oder jemandem aus der Familie, bei dem du dich sicher fühlst.',
  helpline: (numbers) => `Hier kannst du kostenlos anrufen, und jemand hört dir zu: ${numbers}.`,
  emergency: (number) => `Wenn du gerade in Gefahr bist, ruf die ${number} an.`,
  localEmergency: 'Wenn du gerade in Gefahr bist, wähle den örtlichen Notruf.',
  photoRead: (question) => `Ich lese: „${question}“`,
  showYourWay: 'Wenn du schon eine Antwort hast, zeig mir, wie du darauf gekommen bist.',
  answerLabel: 'Antwort:',
  verdicts: {
    right: 'Ja, das stimmt! Du hast es herausgefunden. Gut gemacht!',
    rightStep: 'Dieser Schritt stimmt!',
    wrong: 'Noch nicht ganz, aber bleib dran.',
    noAnswer: 'Ich sehe deine Antwort noch nicht.',
    repeated: 'Diese Antwort hast du schon versucht. Schauen wir anders darauf.',
    guessing:
      'Das sind mehrere Vermutungen zugleich. Wähle die Antwort, an die du glaubst, und sag mir, warum.',
  },
  nudges: [
    'Was sollst du herausfinden, und womit könntest du anfangen?',
    'Welche Angaben stehen in der Aufgabe? Schreib sie mir auf.',
    'Welche Regel oder Idee aus dem Unterricht könnte hier passen?',
    'Welchen kleinen Schritt kannst du jetzt machen? Probiere nur diesen.',
    'Welches Wort oder Zeichen in der Aufgabe ist dir am wenigsten klar?',
    'Was hilft dir mehr: die Aufgabe zu zeichnen oder das Beispiel im Buch anzusehen? Probiere es und sag mir, was dir auffällt.',
    'Wie würdest du die Aufgabe mit deinen eigenen Worten erklären?',
    'Was vermutest du, und wie könntest du das prüfen?',
  ],
  openers: [
    'Lass dir Zeit.',
    'Schauen wir zusammen hin.',
    'Knifflige Aufgaben brauchen Geduld.',
    'Festzustecken gehört zum Lernen.',
  ],
  closers: [
    'Es muss nicht perfekt sein.',
    'Erzähl mir, was du denkst.',
    'Fehler sind hier erlaubt.',
  ],
};
