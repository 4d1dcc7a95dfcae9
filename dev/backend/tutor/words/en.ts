const CAN_DO =
  'I can tutor arithmetic (“3/4 + 1/6”), linear equations (“5x − 2 = 3x + 8”) and sample questions such as “What is the capital of Australia?”. Tap Done and ask one of those.';

export const en = {
  needsModel: `I’m the built-in practice tutor, and for this question an AI model must be connected (set MODEL_URL). ${CAN_DO}`,
  stillNeedsModel: (text: string) =>
    `To answer “${text}”, an AI model must be connected. ${CAN_DO}`,

  greeting: 'Let’s work it out together.',
  photoRead: 'Here is what I read in your photo. We need to find x.',
  howDidYou: 'You already have an idea! How did you get there? Show me how you began.',
  solved: 'Yes, that’s it! Well done!',
  rightStep: [
    'That’s right. Now we have:',
    'Good step! Here is where we are:',
    'Yes, that holds. Keep going:',
  ],
  rightMove: 'Yes, that’s the move.',
  finish: 'Nearly there! What is the final answer, as simply as you can write it?',
  notQuite: 'Good try, but not quite.',
  sidesDiffer:
    'Not quite: put that number back into the equation, and the sides come out different.',
  wrongMove: 'That operation would take us the wrong way.',
  begging: [
    'I know it’s tempting, but you can get this. “Show me” opens after some real tries.',
    'If I told you, it wouldn’t stick. Have a go: even a wrong try helps.',
  ],
  anotherQuestion:
    'That looks like a new question, and it can have a chat of its own. Back to ours:',
  notUnderstood: [
    'I didn’t follow that. Send me your answer or your next step, or ask for a hint.',
    'Let’s stay with our question.',
  ],

  nextStep: 'Here is the step to take.',
  inPieces: 'Let’s write it an easier way.',
  letsPick: 'No problem, let’s make it a choice.',
  pick: (options: string[]) => `What should we do next: ${options.join(' or ')}? Type the word.`,
  moves: { '+': 'add', '-': 'subtract', '*': 'multiply', '/': 'divide' },
  likeExample: (task: string) => `Look at a similar task, ${task}.`,
  yourTurn: 'Now try yours the same way.',
  rewrite: 'Write it an easier way',
  whatIs: (sum: string) => `What is ${sum}?`,
  whatIsLeft: 'What is left?',

  askWhole: 'How could you begin, and what do you get?',
  askDenominator: 'What is the smallest common denominator of these fractions?',
  rewriteFractions: 'Find a number that both denominators divide into.',
  asDecimal: (percent: string) => `What is ${percent} as a decimal?`,
  orderIdea: 'The order matters: brackets, then powers, then × and ÷, then + and −.',
  ideas: {
    '+': 'Adding puts amounts together, and you can do it a part at a time.',
    '-': 'Subtracting takes an amount away, and you can do it a part at a time.',
    '*': 'Multiplying counts equal groups.',
    '/': 'Dividing asks how many times the divisor fits into the number.',
    '^': 'A power tells how often a number is multiplied by itself.',
    fractions: 'Fractions add and subtract only when their pieces are the same size.',
    percent: 'Per cent means “out of a hundred”.',
    root: 'A root undoes a power.',
    negate: 'A minus in front means “the opposite of”.',
  },
  methods: {
    '+': 'Start from the larger number and count on, in easy jumps.',
    '-': 'Count back from the starting number, in easy jumps.',
    '*': 'Split a factor into easy parts, multiply each, then add the results.',
    '/': 'Look for the number that, times the divisor, makes the starting number.',
    '^': 'Write the power out as a multiplication.',
    fractions: 'Give the fractions a common denominator, then work with the numerators.',
    percent: 'Divide by a hundred.',
    root: 'Try numbers, raising each to that power, until it fits.',
    negate: 'Change the sign.',
  },
  doing: {
    '+': 'Add',
    '-': 'Subtract',
    '*': 'Multiply',
    '/': 'Divide',
    '^': 'Work out the power',
    fractions: 'Write both over a common denominator',
    percent: 'Write the percentage as a number',
    root: 'Take the root',
    negate: 'Change the sign',
  },

  balance: 'An equation is like a balance: undo an operation by doing its opposite to both sides.',
  askIsolate: (term: string) =>
    `What could you do to both sides to get ${term} on its own, and what is ${term} then?`,
  askGather: (unknown: string) =>
    `There is ${unknown} on both sides. How could you gather it all on the left, and what equation do you get?`,
  askTidy: (side: string) => `How can you write ${side} more simply?`,
  tidyIdea:
    'Tidy each side before solving. What stands outside a bracket applies to everything inside.',
  tidyUp: 'Open any brackets and collect like terms',
  onBothSides: {
    '+': (amount: string) => `Add ${amount} to both sides`,
    '-': (amount: string) => `Subtract ${amount} from both sides`,
    '*': (amount: string) => `Multiply both sides by ${amount}`,
    '/': (amount: string) => `Divide both sides by ${amount}`,
  },
  toUndo: {
    '+': 'to undo the addition',
    '-': 'to undo the subtraction',
    '*': 'to undo the multiplication',
    '/': 'to undo the division',
  },
  whatUndoes: {
    '+': 'Something is being added. Which operation undoes adding?',
    '-': 'Something is being taken away. Which operation undoes that?',
    '*': 'The unknown is being multiplied. Which operation undoes multiplying?',
    '/': 'The unknown is being divided. Which operation undoes dividing?',
  },

  slips: {
    sameOperation: 'It looks as if you repeated the operation instead of doing its opposite.',
    stoppedEarly: (term: string, unknown: string) =>
      `Close! That is the value of ${term}, and we need ${unknown} by itself.`,
    leftToRight: 'It looks as if you simply went from left to right.',
    denominators: 'It looks as if you added the denominators too.',
    carry: 'The last digit is right. Check what you carried or borrowed.',
    otherOperation: {
      '+': 'It looks as if you added, and that isn’t the operation we need.',
      '-': 'It looks as if you subtracted, and that isn’t the operation we need.',
    },
  },
};
