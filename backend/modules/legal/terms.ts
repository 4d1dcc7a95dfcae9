import { TRIAL_SESSIONS } from '../../../schemas/limits.ts';
import type { LegalDocument } from './document.ts';

export const terms: LegalDocument = {
  en: {
    title: 'Terms of use',
    intro:
      'Askling is a homework tutor for families. By creating a family you accept these terms, for yourself and for the children you add.',
    sections: [
      {
        heading: 'Your account',
        text: 'You must be an adult, and the parent or guardian of each child you add. An account is for one family. Keep your sign-in, the family code and the PINs within it.',
      },
      {
        heading: 'The tutor is an AI',
        points: [
          'It can make mistakes, both in its explanations and in judging an answer. You or your child can report any reply from the chat.',
          'Outcomes show how a session went. They are not school grades.',
          'It is not a teacher, a doctor or an emergency service, and its safety checks can miss things. In an emergency, call your local emergency number.',
        ],
      },
      {
        heading: 'Free sessions and the subscription',
        points: [
          `Every family gets ${TRIAL_SESSIONS} free sessions, shared by its children, with no card needed.`,
          'After that, new sessions need a subscription, which covers the whole family. Its price and period are shown before you buy.',
          'The App Store or Google Play takes the payment, and renews the subscription until you cancel it there. Refunds follow that store’s rules.',
          'When a subscription ends, no new session can start, but you can still read and export everything.',
        ],
      },
      {
        heading: 'Fair use',
        text: 'Askling is for schoolwork. Don’t send anything unlawful, try to reach another family’s data, or automate or resell access. Messages and photos have daily limits, set well above ordinary use. We may close an account that breaks these rules.',
      },
      {
        heading: 'Your content',
        text: 'What your family writes and photographs stays yours. You allow us to store and process it only to run Askling, as the privacy notice describes.',
      },
      {
        heading: 'Changes and ending',
        text: 'You can delete your family at any time. Askling may change, and may sometimes be unavailable. If we change what we store or who receives it, we ask for your consent again. Nothing here limits the rights that consumer law gives you.',
      },
    ],
  },
  uk: {
    title: 'Умови користування',
    intro:
      'Askling — це репетитор, який допомагає дітям із домашніми завданнями. Створюючи родину, ви приймаєте ці умови від свого імені та від імені дітей, яких додаєте.',
    sections: [
      {
        heading: 'Ваш акаунт',
        text: 'Ви маєте бути повнолітньою особою та матір’ю, батьком або опікуном кожної дитини, яку додаєте. Акаунт призначено для однієї родини. Не передавайте стороннім дані для входу, код родини й PIN-коди.',
      },
      {
        heading: 'Репетитор — це ШІ',
        points: [
          'Він може помилятися і в поясненнях, і в перевірці відповідей. Ви або дитина можете поскаржитися на будь-яку відповідь просто в розмові.',
          'Результати показують, як минуло заняття. Це не шкільні оцінки.',
          'Він не замінює вчителя, лікаря чи екстрену службу, а його перевірки безпеки можуть щось пропустити. У разі небезпеки телефонуйте до місцевої екстреної служби.',
        ],
      },
      {
        heading: 'Безкоштовні заняття й підписка',
        points: [
          `Кожна родина отримує ${TRIAL_SESSIONS} безкоштовних занять, спільних для всіх дітей. Картка не потрібна.`,
          'Далі для нових занять потрібна підписка, одна на всю родину. Ціну й період видно перед покупкою.',
          'App Store або Google Play приймає оплату й поновлює підписку, доки ви її там не скасуєте. Кошти повертають за правилами відповідного магазину.',
          'Коли підписка закінчується, нові заняття недоступні, але ви й далі можете все читати та експортувати.',
        ],
      },
      {
        heading: 'Чесне користування',
        text: 'Askling призначено для навчання. Не надсилайте нічого протизаконного, не намагайтеся отримати дані іншої родини, не автоматизуйте й не перепродуйте доступ. Для повідомлень і фото діють добові обмеження, значно вищі за звичайні потреби. Ми можемо закрити акаунт, який порушує ці правила.',
      },
      {
        heading: 'Ваші матеріали',
        text: 'Усе, що пише й фотографує ваша родина, залишається вашим. Ви дозволяєте нам зберігати й обробляти ці матеріали лише для роботи Askling, як описано в політиці конфіденційності.',
      },
      {
        heading: 'Зміни та припинення',
        text: 'Ви можете будь-коли видалити родину. Askling може змінюватися, а іноді бути недоступним. Якщо зміниться те, які дані ми зберігаємо або хто їх отримує, ми знову попросимо вашої згоди. Ці умови не обмежують ваших прав як споживача.',
      },
    ],
  },
};
