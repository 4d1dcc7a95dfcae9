import type { LegalDocument } from './document.ts';

export const privacy: LegalDocument = {
  en: {
    title: 'Privacy notice',
    intro:
      'Askling keeps what it needs to tutor your children and to show you how they are doing. There are no ads and no ad tracking, and we sell nothing about you.',
    sections: [
      {
        heading: 'What we store about you',
        points: [
          'Your e-mail address. If you use Facebook: your Facebook id and name, and your address if Facebook shares it.',
          'Your name if you give it, your language, time zone and settings, and when you gave your consent.',
          'A token for each signed-in device, and another for its notifications.',
          'How many free sessions were used, and your subscription’s product, store reference and end date. We never see your card.',
        ],
      },
      {
        heading: 'What we store about a child',
        text: 'No child is tutored until you have agreed in the app.',
        points: [
          'The name you chose, the attempt limit, the lesson language, and the grade if you give it. A nickname works as well as a name.',
          'A salted hash of the PIN, never the PIN itself, and the count of wrong tries.',
          'Each session: its messages, photos, times and outcome, any safety flags, the device’s country setting (to choose a helpline), and the weekly totals.',
          'Photos lose their location and all other metadata before they are stored.',
          'No audio. Dictation reaches us only as text.',
        ],
      },
      {
        heading: 'Who receives it',
        points: [
          'The provider of a third-party AI model gets the session’s messages and photos, the subject, the language and the grade. We never send it the name on a child’s profile, but it sees whatever a child writes or photographs.',
          'The maker of the device’s speech service, usually Apple or Google, may get dictated audio and the text that is read aloud.',
          'Apple or Google delivers notifications, which name the child, the subject and the outcome, or say that a session needs your attention. They never quote a chat. The same companies handle payments.',
          'Our mail provider carries sign-in codes, messages to support, and the notifications that reach none of your devices.',
          'Facebook learns that you use Askling only if you sign in with it. It gets nothing about your children.',
          'Our support team gets what you write to it. A reported tutor reply reaches it with the session’s question.',
          'Our hosting provider runs the servers on which all this is stored.',
        ],
      },
      {
        heading: 'Inside your family',
        text: 'You can read all of your children’s chats, and the app tells them so. A child sees only their own. Anyone who has your family code can see your children’s profile names, so keep it within the family; you can replace it in Settings.',
      },
      {
        heading: 'Safety',
        text: 'The AI model checks each message for unsafe content, and can be wrong. If a message suggests self-harm, the child is shown where to find help and you are alerted. If it suggests abuse, the child is shown where to find help and no alert is sent. Flagged messages stay in the transcript.',
      },
      {
        heading: 'How long we keep it',
        points: [
          'Profiles, sessions and photos: until you delete the child or the family.',
          'A photo that was uploaded but never sent: one day.',
          'A sign-in: until you sign out, or at most 180 days after its last use.',
          'To stop misuse, we count requests under a keyed hash of the IP or e-mail address, for about a day at most. Askling’s logs hold no chat text, names, PINs or codes.',
        ],
      },
      {
        heading: 'Your rights',
        text: 'In the app you can read and correct your family’s data, export all of it, and delete a child or the whole family, which also withdraws your consent. You can ask us to do any of this for you, and you can complain to your data protection authority.',
      },
    ],
  },
  uk: {
    title: 'Політика конфіденційності',
    intro:
      'Askling зберігає лише те, що потрібно, аби навчати ваших дітей і показувати вам їхній поступ. Тут немає реклами й рекламного стеження, і ми не продаємо ваших даних.',
    sections: [
      {
        heading: 'Що ми зберігаємо про вас',
        points: [
          'Вашу електронну адресу. Якщо ви входите через Facebook — ваш ідентифікатор та ім’я у Facebook, а також адресу, якщо Facebook її надає.',
          'Ваше ім’я, якщо ви його вказали, мову, часовий пояс, налаштування та час, коли ви дали згоду.',
          'Токен кожного пристрою, на якому виконано вхід, і токен для сповіщень.',
          'Кількість використаних безкоштовних занять, а також тип підписки, її номер у магазині й дату завершення. Даних вашої картки ми не бачимо.',
        ],
      },
      {
        heading: 'Що ми зберігаємо про дитину',
        text: 'Заняття не почнуться, доки ви не дасте згоду в застосунку.',
        points: [
          'Ім’я, яке ви вказали, кількість спроб, мову занять і клас, якщо ви його зазначили. Замість імені можна вказати псевдонім.',
          'Хеш PIN-коду із сіллю (сам PIN-код — ніколи) і кількість невдалих спроб входу.',
          'Кожне заняття: повідомлення, фото, час, результат, позначки безпеки й країну з налаштувань пристрою (щоб вибрати лінію довіри), а також тижневі підсумки.',
          'Перед збереженням ми видаляємо з фото місце зйомки та всі інші метадані.',
          'Жодних аудіозаписів. Надиктоване надходить до нас лише як текст.',
        ],
      },
      {
        heading: 'Хто отримує ці дані',
        points: [
          'Постачальник сторонньої моделі ШІ отримує повідомлення й фото із заняття, предмет, мову та клас. Імені з профілю дитини ми не передаємо, але модель бачить усе, що дитина напише чи сфотографує.',
          'Розробник мовленнєвої служби пристрою, зазвичай Apple або Google, може отримувати надиктоване аудіо й текст, який читається вголос.',
          'Apple або Google доставляє сповіщення. У них є ім’я дитини, предмет і результат або прохання звернути увагу на заняття, але ніколи немає тексту розмови. Ці ж компанії обробляють платежі.',
          'Наш поштовий сервіс доставляє коди для входу, звернення до підтримки та сповіщення, які не дійшли до жодного з ваших пристроїв.',
          'Facebook дізнається, що ви користуєтеся Askling, лише якщо ви входите через нього. Про ваших дітей він не отримує нічого.',
          'Наша підтримка отримує те, що ви їй пишете. Разом зі скаргою на відповідь репетитора надходять ця відповідь і запитання із заняття.',
          'Наш хостинг-провайдер обслуговує сервери, на яких усе це зберігається.',
        ],
      },
      {
        heading: 'У вашій родині',
        text: 'Ви можете читати всі розмови своїх дітей, і застосунок їм про це повідомляє. Дитина бачить лише власні розмови. Кожен, хто знає код родини, може побачити імена з профілів дітей, тож не передавайте його стороннім. Змінити код можна в налаштуваннях.',
      },
      {
        heading: 'Безпека',
        text: 'Модель ШІ перевіряє кожне повідомлення на небезпечний вміст і може помилятися. Якщо є ознаки самоушкодження, дитина бачить, куди звернутися по допомогу, а ви отримуєте сповіщення. Якщо є ознаки насильства над дитиною, вона бачить, куди звернутися, а сповіщення не надсилається. Позначені повідомлення залишаються в записі розмови.',
      },
      {
        heading: 'Як довго ми зберігаємо дані',
        points: [
          'Профілі, заняття й фото — доки ви не видалите профіль дитини або родину.',
          'Фото, яке завантажили, але не надіслали, — одну добу.',
          'Вхід на пристрої — доки ви не вийдете, але не довше ніж 180 днів після останнього використання.',
          'Щоб запобігати зловживанням, ми рахуємо запити за хешем IP-адреси або електронної адреси й зберігаємо лічильник щонайбільше близько доби. У журналах Askling немає тексту розмов, імен, PIN-кодів і кодів для входу.',
        ],
      },
      {
        heading: 'Ваші права',
        text: 'У застосунку ви можете переглянути й виправити дані родини, експортувати їх, видалити профіль дитини або всю родину — так ви водночас відкликаєте згоду. Про все це можна попросити й нас. Ви також маєте право поскаржитися до органу із захисту персональних даних.',
      },
    ],
  },
};
