import type { FixedTexts } from './fixed-texts.ts';

export const pl: FixedTexts = {
  choose:
    'Widzę tu kilka zadań. Którym się zajmiemy? Podaj jego numer lub literę albo przepisz treść.',
  unreadable:
    'Nie mogę tego odczytać. Zrób, proszę, nowe zdjęcie z bliska i w dobrym świetle albo wpisz pytanie.',
  off_topic: 'Jestem sztuczną inteligencją i pomagam tylko w nauce. Nad jakim zadaniem pracujesz?',
  unsafe: 'Przykro mi, w tym nie mogę pomóc. Wróćmy do nauki.',
  comfort:
    'Dziękuję, że mi o tym mówisz. Twoje życie jest ważne, to nie twoja wina i nie musisz mierzyć się z tym w pojedynkę.',
  care: 'Jestem sztuczną inteligencją, a ty zasługujesz na pomoc prawdziwego człowieka. Proszę, powiedz o tym dziś zaufanej osobie dorosłej: nauczycielowi, pedagogowi albo komuś z rodziny, przy kim czujesz się bezpiecznie.',
  helpline: (numbers) => `Możesz bezpłatnie zadzwonić do kogoś, kto cię wysłucha: ${numbers}.`,
  emergency: (number) => `Jeśli teraz grozi ci niebezpieczeństwo, zadzwoń pod ${number}.`,
  localEmergency: 'Jeśli teraz grozi ci niebezpieczeństwo, zadzwoń pod lokalny numer alarmowy.',
  photoRead: (question) => `Widzę takie zadanie: „${question}”`,
  showYourWay: 'Jeśli masz już odpowiedź, pokaż mi, skąd się wzięła.',
  answerLabel: 'Odpowiedź:',
  verdicts: {
    right: 'Tak, zgadza się! Udało ci się. Świetna robota!',
    rightStep: 'Ten krok jest dobry!',
    wrong: 'Jeszcze nie, ale próbuj dalej.',
    noAnswer: 'Nie widzę jeszcze twojej odpowiedzi.',
    repeated: 'Ta odpowiedź już była, więc spójrzmy na to inaczej.',
    guessing: 'To kilka odpowiedzi naraz. Wybierz tę, która cię przekonuje, i powiedz dlaczego.',
  },
  nudges: [
    'Co trzeba znaleźć w tym zadaniu i od czego można zacząć?',
    'Co już wiadomo z treści zadania? Wypisz mi to.',
    'Jaka zasada albo myśl z lekcji może tu pasować?',
    'Jaki mały krok możesz teraz zrobić? Spróbuj tylko tego kroku.',
    'Które słowo lub znak w zadaniu sprawia ci najwięcej kłopotu?',
    'Co pomoże bardziej: narysowanie zadania czy przykład z podręcznika? Spróbuj i powiedz, co zauważasz.',
    'Jak wyjaśnisz to polecenie własnymi słowami?',
    'Jakie masz przypuszczenie i jak można je sprawdzić?',
  ],
  openers: [
    'Nie spiesz się.',
    'Spójrzmy na to wspólnie.',
    'Trudne zadania wymagają cierpliwości.',
    'Trudności to część nauki.',
  ],
  closers: ['Nie musi być idealnie.', 'Powiedz, co myślisz.', 'Tutaj wolno się mylić.'],
};
