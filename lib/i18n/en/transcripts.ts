export const transcripts = {
  title: 'Sessions',
  transcript: 'Transcript',
  question: 'Question',
  noQuestion: 'No question was set',
  stillGoing: 'Still going',
  flagged: 'Flagged',
  noAttempts: 'No attempts',
  attempts_one: '{{count}} attempt',
  attempts_other: '{{count}} attempts',
  filter: {
    child: 'Child',
    allChildren: 'All children',
    subject: 'Subject',
    allSubjects: 'All subjects',
  },
  empty: {
    title: 'No sessions yet',
    message: 'When a child finishes a question, you can read the whole conversation here.',
    action: 'Go to Children',
  },
  noMatch: {
    title: 'Nothing here yet',
    message: 'No finished session fits this choice of child and subject.',
    action: 'Show all sessions',
  },
  choose: {
    title: 'Transcripts open here',
    message: 'Choose a session to see how your child worked it through.',
  },
  gone: {
    title: 'This session is gone',
    message: 'It may have been deleted with the child’s profile.',
    action: 'See all sessions',
  },
  alert: {
    title: '{{name}} may need your support',
    message: 'A message sent to the tutor on {{time}} sounded worrying.',
    action: 'Read the conversation',
  },
  guidance: {
    title: 'How you can help',
    intro:
      'A message below may be about self-harm. The tutor answered with kind words and a helpline. This check is automatic and can be wrong, but it is worth a talk today.',
    talk: 'Find a quiet moment. Say that you care and that they’re not in trouble.',
    ask: 'Ask plainly how they feel, and listen. Asking about self-harm doesn’t put the idea in their head.',
    help: 'If they may be in danger, stay with them and call the emergency number. Otherwise, your doctor or the school counsellor is a good next step.',
  },
} as const;
