import { defineMiddleware } from 'hono/handler';

/** Keeps chats and photos out of proxies, and out of the HTTP cache of a shared tablet. */
export const noStore = defineMiddleware(async (c, next) => {
  c.header('Cache-Control', 'no-store');
  await next();
});
