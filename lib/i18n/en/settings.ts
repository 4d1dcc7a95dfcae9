import { PIN_LOCK_MINUTES, PIN_TRIES, TRIAL_SESSIONS } from '@/schemas/limits';

export const settings = {
  groups: { family: 'Family', account: 'Account', help: 'Help and privacy' },
  codeHint: 'Children sign in with this and their PIN.',
  newCode: {
    label: 'Get a new code',
    description: 'If someone else has learned this one',
    question: 'Replace the family code?',
    consequence:
      'Every child will be signed out, on every device. They sign in again with the new code and their usual PIN.',
    confirm: 'Replace the code',
    done: 'Your family has a new code',
  },
  name: {
    label: 'Your name',
    missing: 'Add your name',
    field: 'Name',
    hint: 'We only greet you with it. You can leave it empty.',
    saved: 'Name saved',
  },
  email: {
    title: 'E-mail sign-in',
    add: {
      label: 'Add e-mail sign-in',
      description: 'A way in without Facebook',
      purpose:
        'Confirm an address to sign in without Facebook. Alerts go there too when we can’t reach your device.',
    },
    change: {
      label: 'E-mail',
      description: 'For signing in and for alerts',
      purpose: 'You sign in with {{email}}. Confirm another address to use that one instead.',
    },
    invitation: {
      title: 'Make sure alerts reach you',
      message:
        'We have no e-mail address for you. With one, a safety alert gets through even when your device can’t show it.',
      action: 'Add an address',
    },
    confirm: 'Confirm address',
    saved: 'Address confirmed',
  },
  language: {
    label: 'Language',
    description: 'Screens, notifications and e-mails',
    match: 'Get notifications in English',
    sentIn: {
      en: 'Notifications and e-mails still come in English',
      uk: 'Notifications and e-mails still come in Ukrainian',
    },
  },
  support: {
    title: 'Support',
    description: 'Write to us, or find a quick answer',
    write: 'Write to us',
    replyTo: 'E-mail for our reply',
    message: 'How can we help?',
    messageHint: 'We never need a PIN or a sign-in code.',
    send: 'Send message',
    sent: {
      title: 'Message sent',
      message: 'Thank you. We’ll reply to {{email}}.',
      again: 'Write another',
    },
  },
  questions: {
    title: 'Common questions',
    answer: {
      question: 'Why won’t the tutor just give the answer?',
      answer:
        'Working it out is how it sticks. The answer unlocks after the number of real attempts that you set in each child’s profile. Pleading or “I don’t know” doesn’t count as one.',
    },
    pin: {
      question: 'What if my child forgets their PIN?',
      answer: `Open their profile in Children and set a new one. That also lifts the ${PIN_LOCK_MINUTES}-minute lock that follows ${PIN_TRIES} wrong PINs.`,
    },
    mistake: {
      question: 'What if the tutor gets something wrong?',
      answer:
        'It’s an AI, so that can happen. Open the conversation in Sessions and report the reply. We’re sent that reply and the question, without the name on your child’s profile.',
    },
    trial: {
      question: 'What uses up a free session?',
      answer: `One question, however long the chat. Your children share ${TRIAL_SESSIONS} free sessions. A question that the tutor couldn’t read or answer uses none.`,
    },
    cancel: {
      question: 'How do I cancel the subscription?',
      answer:
        'In the App Store or Google Play, wherever you bought it. Sessions go on until the paid period ends, and transcripts stay readable after that.',
    },
  },
  privacy: 'Privacy notice',
  terms: 'Terms of use',
  export: {
    label: 'Export your data',
    description: 'Profiles, chats and photos as a ZIP',
    preparing: 'Preparing your file…',
    failed: 'The export didn’t download. Check your connection, or try again later.',
  },
  facebook: {
    question: 'Switch Facebook account?',
    consequence:
      'Each account has its own family. You’ll be signed out of this one. Then choose “{{button}}”.',
    confirm: 'Sign out and switch',
  },
  signOut: {
    question: 'Sign out of this device?',
    consequence: 'It will stop showing your notifications. Your children stay signed in on theirs.',
  },
  remove: {
    label: 'Delete family',
    question: 'Delete your family?',
    consequence:
      'Your account and every child’s profile, chats and photos will be erased. This can’t be undone.',
    subscription:
      'This doesn’t cancel a subscription. If you have one, cancel it in the App Store or Google Play, or you’ll go on paying.',
    confirm: 'Delete everything',
    done: 'Your family has been deleted',
  },
} as const;
