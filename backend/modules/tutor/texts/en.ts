import type { FixedTexts } from './fixed-texts.ts';

export const en: FixedTexts = {
  choose:
    'I can see several exercises here. Which shall we work on? Tell me its number or letter, or type it out.',
  unreadable:
    'I can’t quite read that. Could you take a new photo, close up and in good light, or type the question?',
  off_topic: 'I’m an AI tutor, so I only help with schoolwork. What question are you working on?',
  unsafe: 'Sorry, that’s not something I can help with. Let’s get back to your schoolwork.',
  comfort:
    'Thank you for telling me. You matter, this is not your fault, and you don’t have to face it alone.',
  care: 'I’m an AI, and you deserve help from a real person. Please tell an adult you trust today, such as a teacher, a school counsellor or a relative you feel safe with.',
  helpline: (numbers) => `You can call for free and talk to someone who will listen: ${numbers}.`,
  emergency: (number) => `If you are in danger right now, call ${number}.`,
  localEmergency: 'If you are in danger right now, call your local emergency number.',
  photoRead: (question) => `I read: “${question}”`,
  showYourWay: 'If you already have an answer, show me how you got there.',
  answerLabel: 'Answer:',
  verdicts: {
    right: 'Yes, that’s right! You worked it out. Well done!',
    rightStep: 'That step is right!',
    wrong: 'Not quite yet, but keep going.',
    noAnswer: 'I don’t see your answer yet.',
    repeated: 'You’ve tried that answer already, so let’s look at it another way.',
    guessing: 'That’s several guesses at once. Pick the answer you believe in and tell me why.',
  },
  nudges: [
    'What is the question asking you to find, and how could you begin?',
    'Which facts does the question give you? Write them down for me.',
    'Which rule or idea from class could fit here?',
    'What small step could you take now? Try just that step.',
    'Which word or sign in the question is the most confusing?',
    'Would it help more to sketch the problem, or to look at an example in your book? Try it and tell me what you notice.',
    'How would you explain the task to a classmate in your own words?',
    'What is your best guess, and how could you check it?',
  ],
  openers: [
    'Take your time.',
    'Let’s look again together.',
    'Tricky questions take a while.',
    'Getting stuck is part of learning.',
  ],
  closers: [
    'A rough idea is enough.',
    'Tell me what you’re thinking.',
    'Mistakes are welcome here.',
  ],
};
