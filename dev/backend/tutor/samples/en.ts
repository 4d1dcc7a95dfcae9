import type { Sample } from './sample.ts';

export const ENGLISH_SAMPLES: Sample[] = [
  {
    cue: /past (tense|simple|form) of \W?go\b/i,
    question: 'What is the past tense of “go”?',
    answers: ['went'],
    opening: 'Imagine telling a friend about yesterday’s trip to the park. How would you say it?',
    hints: [
      'This verb is irregular, so adding -ed won’t work. What sounds right?',
      'Fill the gap aloud: “Yesterday we … to school.” Which word fits?',
      '“Eat” turns into “ate”, and “see” into “saw”. This verb changes even more. What does it turn into?',
    ],
    steps: [
      '“Go” is irregular, so it does not take -ed.',
      'Its past tense is a different word: “Yesterday we went to school.”',
    ],
  },
  {
    cue: /plural of \W?mouse/i,
    question: 'What is the plural of “mouse”?',
    answers: ['mice'],
    opening: 'Picture a whole family of them in a barn. What would you call them?',
    hints: [
      'This noun is irregular, so it doesn’t just take an -s. What else could change?',
      'Change the vowel sound in the middle. What do you hear?',
      '“Goose” turns into “geese”, and “tooth” into “teeth”. How might your word change?',
    ],
    steps: [
      '“Mouse” is irregular: its vowel changes instead of taking -s.',
      'So we say one mouse, but many mice.',
    ],
  },
  {
    cue: /gas.*plants.*(take in|absorb|need)/i,
    question: 'Which gas do plants take in for photosynthesis?',
    answers: ['carbon dioxide', 'CO2'],
    opening: 'Plants make their own food. What do you remember that they need for it?',
    hints: [
      'Plants and animals swap gases with each other. What does each give the other?',
      'Think of the gas that you breathe out. What is it called?',
      'Fish take in the gas that pondweed gives off. It works the other way too: which gas do the fish give the pondweed?',
    ],
    steps: [
      'Plants build sugar from water and a gas, using sunlight.',
      'That gas enters through the leaves, and is the one that we breathe out: carbon dioxide.',
    ],
  },
  {
    cue: /pumps? (the )?blood/i,
    question: 'Which organ pumps blood around the body?',
    answers: ['the heart', 'heart'],
    opening: 'What do you notice in your body after running fast?',
    hints: [
      'A pump is a muscle that squeezes again and again. Where can you feel that?',
      'Put a hand on the left of your chest. What is beating there?',
      'The lungs move air, and you feel them when you breathe. Which organ do you feel in your pulse?',
    ],
    steps: [
      'Blood needs a pump to keep moving.',
      'The muscle in your chest that squeezes with every pulse is the heart.',
    ],
  },
  {
    cue: /capital.* australia/i,
    question: 'What is the capital of Australia?',
    answers: ['Canberra'],
    opening: 'Is a capital always the biggest city? Which city do you think it is here?',
    hints: [
      'A capital is where the government meets, and it can be quite small. Which smaller city could it be?',
      'On a map, look inland between Sydney and Melbourne. Which city has a star?',
      'Brazil built Brasília rather than choose Rio. Australia built a new city too. What is its name on the map?',
    ],
    steps: [
      'Sydney and Melbourne both wanted to be the capital.',
      'So a new city was built between them for the parliament: Canberra.',
    ],
  },
  {
    cue: /(largest|biggest) ocean/i,
    question: 'Which is the largest ocean?',
    answers: ['the Pacific', 'Pacific', 'Pacific Ocean'],
    opening: 'Picture a globe. Where do you see the most blue?',
    hints: [
      'From a certain side, a globe looks almost all water. Which continents are at its edges?',
      'Find the water between Asia and the Americas. What is it called?',
      'The Atlantic lies between Europe and America. Which ocean is on America’s other coast?',
    ],
    steps: [
      'Compare the oceans on a globe.',
      'The one between Asia and the Americas covers about a third of the Earth: the Pacific.',
    ],
  },
  {
    cue: /wind whispered/i,
    question: 'Which literary device is in “The wind whispered through the trees”?',
    answers: ['personification'],
    opening: 'Look at the verb. Who usually whispers?',
    hints: [
      'The wind can’t really whisper. What is the writer treating it as?',
      'Recall the device that gives human actions to things. What is it called?',
      '“The sun smiled” uses the same device: the sun acts like a human. What is its name?',
    ],
    steps: [
      'Whispering is something that people do.',
      'Giving a human action to a thing is called personification.',
    ],
  },
  {
    cue: /brave as a lion/i,
    question: 'Which literary device is in “as brave as a lion”?',
    answers: ['simile'],
    opening: 'What is being compared here, and which little word does the comparing?',
    hints: [
      'Some comparisons are hidden and some are announced. Which sort is this?',
      'Recall the device that compares using “like” or “as”. What is it called?',
      '“He is a rock” is a metaphor, as it has no comparing word. What do we call “He is like a rock”?',
    ],
    steps: [
      'The phrase compares someone with a lion, using “as”.',
      'A comparison with “like” or “as” is a simile.',
    ],
  },
  {
    cue: /120 ?km.* 2 ?h/i,
    question: 'A car travels 120 km in 2 hours. What is its average speed?',
    answers: ['60 km/h'],
    opening: 'What does a speed tell you about each hour of a journey?',
    hints: [
      'Speed is how far you go in each hour. How could you find that?',
      'Divide the distance by the time. What do you get?',
      'A cyclist who rides 45 km in 3 hours goes 45 ÷ 3 = 15 km/h. What about the car?',
    ],
    steps: ['Speed is distance divided by time.', '120 km ÷ 2 h = 60 km/h.'],
  },
  {
    cue: /unit of force/i,
    question: 'What is the SI unit of force?',
    answers: ['newton', 'newtons'],
    opening: 'Many units are named after scientists. Who studied forces?',
    hints: [
      'Think of the scientist with the laws of motion. Who was that?',
      'Recall the story of the falling apple. Whose name does the unit carry?',
      'The unit of power, the watt, is named after James Watt. Which unit is named after Sir Isaac?',
    ],
    steps: [
      'Force is mass times acceleration, so its unit is kg·m/s².',
      'That unit is called the newton.',
    ],
  },
  {
    cue: /formula (of|for) water/i,
    question: 'What is the chemical formula of water?',
    answers: ['H₂O', 'H2O'],
    opening: 'Think of the elements in water. How would you write them with symbols?',
    hints: [
      'A formula shows each element and how many atoms of it there are. Which does water have?',
      'Write hydrogen’s symbol with its count, then oxygen’s. What do you get?',
      'Carbon dioxide has a carbon atom and a pair of oxygen atoms: CO₂. How would you write water?',
    ],
    steps: [
      'A water molecule has two hydrogen atoms and one oxygen atom.',
      'In symbols, that is H₂O.',
    ],
  },
  {
    cue: /symbol (of|for) gold/i,
    question: 'What is the chemical symbol for gold?',
    answers: ['Au'],
    opening: 'Some symbols don’t match the English name. Where might they come from?',
    hints: [
      'This symbol comes from Latin. Have you met the Latin name?',
      'Find element 79 in the periodic table. Which letters are there?',
      'Iron is “ferrum” in Latin, so it is Fe. Look under silver in the table: what is gold?',
    ],
    steps: ['Gold’s Latin name is “aurum”.', 'Its first two letters make the symbol Au.'],
  },
  {
    cue: /rise (in|of) prices/i,
    question: 'What do we call a general rise in prices?',
    answers: ['inflation'],
    opening: 'Think of news about things costing more every year. Which word is used?',
    hints: [
      'It means that the same money buys less. What might that be called?',
      'Think of what you do to a balloon to make it bigger. Which noun comes from that verb?',
      'When an economy recedes, we call it a recession. What do we call it when prices swell?',
    ],
    steps: ['When most prices rise, money buys less.', 'Economists call that inflation.'],
  },
  {
    cue: /sells?.* 50\b.* 35\b/i,
    question: 'A shop sells a toy for 50 coins that cost it 35 coins. What is the profit?',
    answers: ['15 coins', '15'],
    opening: 'Does the shop get to keep all the money that it takes?',
    hints: [
      'Profit is what is left after costs. How could you find that?',
      'Take the cost away from the selling price. What do you get?',
      'A book sold for 90 that cost 70 brings 90 − 70 = 20. What about the toy?',
    ],
    steps: ['Profit is the selling price minus the cost.', '50 − 35 = 15 coins.'],
  },
];
