import type { LegalDocument } from './document.ts';

export const deletion: LegalDocument = {
  en: {
    title: 'Delete your account',
    intro:
      'You can delete your family, with everything Askling stores about it, at any time. This can’t be undone, so export your data from Settings first if you want a copy.',
    sections: [
      {
        heading: 'In the app',
        steps: [
          'Open Askling and sign in as a parent, by e-mail or with Facebook.',
          'Open Settings.',
          'Choose “Delete family” and confirm.',
        ],
      },
      {
        heading: 'Without the app',
        text: 'Write to the address at the foot of this page, from the e-mail address you use with Askling, and ask us to delete your family. If you only ever signed in with Facebook, say so. We check that the account is yours before deleting it.',
      },
      {
        heading: 'What is deleted',
        points: [
          'At once: your account, everything that came from Facebook, your children’s profiles, and all sessions, messages, summaries and purchase records. Every device is signed out.',
          'Within seconds: all photos.',
          'Backups hold a copy until they are replaced. Mail that you sent to support stays until you ask us to delete it.',
        ],
      },
      {
        heading: 'Cancel your subscription too',
        text: 'Deleting your family does not stop payments. Cancel the subscription in the App Store or Google Play.',
      },
      {
        heading: 'To delete only one child',
        text: 'Open the child’s profile on the Children tab and delete it there. That child’s sessions, messages and photos go with it.',
      },
    ],
  },
  uk: {
    title: 'Видалення акаунта',
    intro:
      'Ви можете будь-коли видалити родину разом з усім, що про неї зберігає Askling. Скасувати це неможливо, тож якщо потрібна копія, спершу експортуйте дані в налаштуваннях.',
    sections: [
      {
        heading: 'У застосунку',
        steps: [
          'Відкрийте Askling і ввійдіть у батьківський акаунт через електронну пошту або Facebook.',
          'Відкрийте «Налаштування».',
          'Виберіть «Видалити родину» й підтвердьте.',
        ],
      },
      {
        heading: 'Без застосунку',
        text: 'Напишіть на адресу внизу цієї сторінки з пошти, якою користуєтеся в Askling, і попросіть видалити вашу родину. Якщо ви входили лише через Facebook, зазначте це. Перед видаленням ми перевіримо, що акаунт належить вам.',
      },
      {
        heading: 'Що буде видалено',
        points: [
          'Одразу: ваш акаунт, усі дані з Facebook, профілі дітей, усі заняття, повідомлення, підсумки й записи про покупки. На всіх пристроях буде виконано вихід.',
          'За кілька секунд: усі фото.',
          'У резервних копіях дані залишаються, доки ці копії не замінять новими. Ваші листи до підтримки зберігаються, доки ви не попросите їх видалити.',
        ],
      },
      {
        heading: 'Скасуйте також підписку',
        text: 'Видалення родини не зупиняє платежів. Скасуйте підписку в App Store або Google Play.',
      },
      {
        heading: 'Як видалити профіль однієї дитини',
        text: 'Відкрийте профіль на вкладці «Діти» й видаліть його. Разом із ним зникнуть заняття, повідомлення й фото цієї дитини.',
      },
    ],
  },
};
