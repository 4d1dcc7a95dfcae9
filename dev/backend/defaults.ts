/** What the dev backend and the tests assume for settings that production requires. */
export const DEV_DEFAULTS = {
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/askling_dev',
  APP_SECRET: 'a secret for development and tests only',
  MEDIA_DIR: '.data/photos',
  SUPPORT_EMAIL: 'support@askling.test',
};
