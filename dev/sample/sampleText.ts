/** Model-written sample text. It has no letter "z", which the search benchmark looks for. */
export const SAMPLE_LABELS = [
  'Work',
  'Home',
  'Ideas',
  'Study',
  'Travel',
  'Recipes',
  'Health',
  'Money',
  'Family',
  'Books',
  'Garden',
  'Gifts',
];

export const RARE_SENTENCE = 'Pizza on Friday.';

export const TEXT_TOPICS = [
  {
    titles: ['Monday stand-up', 'Launch plan', 'Call with Priya', 'Budget review'],
    sentences: [
      'Ship the new sign-up flow before the end of the month.',
      'Priya will send the revised figures by Thursday.',
      'We still need an owner for the help pages.',
      'Move the design review to the small room.',
      'Ask legal whether the contract renews by itself.',
      'Two customers asked for invoices in euros.',
      'Keep next week free for fixing what the pilot finds.',
      'Tom has the notes from the supplier visit.',
      'Decide on the autumn hires after the board meets.',
    ],
  },
  {
    titles: ['Lisbon in May', 'Weekend away', 'Places to try', 'Trip notes'],
    sentences: [
      'The early train is half the price and gets in before lunch.',
      'Stay near the river, where everything is a short walk.',
      'The tile museum is closed on Mondays.',
      'Ana says the bakery by the tram stop is the best one.',
      'Take the ferry across for the view at sunset.',
      'Book the castle tickets the night before.',
      'Leave one afternoon with nothing planned.',
      'The market opens at seven and is quiet until nine.',
      'Bring shoes that can cope with cobbles.',
    ],
  },
  {
    titles: ['Lentil soup', 'Sunday dinner', 'Grandma’s stew', 'Quick supper'],
    sentences: [
      'Soften two onions slowly, with more butter than seems right.',
      'Toast the cumin in a dry pan first.',
      'Add the stock a ladle at a time and keep stirring.',
      'A spoon of vinegar at the end wakes it all up.',
      'It is better the next day, so make double.',
      'Serve with flatbread and plenty of parsley.',
      'Forty minutes on the lowest heat, lid half on.',
      'Go easy on the salt if the stock is from a cube.',
      'Carrots go in last so they keep some bite.',
    ],
  },
  {
    titles: ['Biology, week 4', 'Essay outline', 'Exam revision', 'Reading notes'],
    sentences: [
      'Start with the question, then say why it matters.',
      'Chapter six has the clearest diagram of the cell cycle.',
      'Past papers are on the shelf behind the library desk.',
      'Compare both studies before drawing a conclusion.',
      'The lab report is due on the twelfth, by noon.',
      'Make flash cards for the terms in the glossary.',
      'Ask in the tutorial how the control group was chosen.',
      'Keep the introduction under three hundred words.',
      'Study group meets on Wednesday after lunch.',
    ],
  },
];

export const LIST_TOPICS = [
  {
    titles: ['Groceries', 'Market', 'Weekly shop'],
    items: [
      'Oat milk',
      'Eggs',
      'Sourdough',
      'Tomatoes',
      'Olive oil',
      'Coffee beans',
      'Lemons',
      'Rice',
      'Spinach',
      'Dark chocolate',
    ],
  },
  {
    titles: ['Packing', 'Overnight bag', 'Before we leave'],
    items: [
      'Passport',
      'Charger',
      'Rain jacket',
      'Toothbrush',
      'Sun cream',
      'Tickets',
      'Headphones',
      'Water bottle',
      'Paperback',
      'Spare keys',
    ],
  },
  {
    titles: ['This week', 'Saturday jobs', 'To do'],
    items: [
      'Call the dentist',
      'Pay the gas bill',
      'Water the ferns',
      'Return parcel',
      'Fix the bike light',
      'Book a haircut',
      'Card for Sam',
      'Clean the oven',
      'Renew bus pass',
      'Back up photos',
    ],
  },
];
