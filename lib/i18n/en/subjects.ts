export const subjects = {
  title: 'Subjects',
  description: 'What your children can ask about',
  shown: '{{shown}} of {{total}} shown',
  hidden: 'Hidden from children',
  add: 'Add a subject',
  own: {
    title: 'Your subjects',
    note: 'History, French, music theory: whatever is on your children’s timetable.',
  },
  builtIn: {
    title: 'Built-in subjects',
    note: 'Turn a subject off to hide it from your children. Its sessions stay readable.',
  },
  form: {
    addTitle: 'New subject',
    editTitle: 'Edit subject',
    name: 'Subject name',
    nameHint: 'As your children know it from school.',
    shown: 'Show to children',
    added: 'Subject added',
    saved: 'Subject saved',
  },
  remove: {
    action: 'Delete subject',
    question: 'Delete “{{name}}”?',
    consequence:
      'If it already has sessions, it will be hidden instead, so that you can still read them.',
    deleted: 'Subject deleted',
    hidden: 'It has sessions, so it was hidden instead',
  },
} as const;
