import type { RoutePlugin } from '../http/types';
import { PRIVACY_PAGE_HTML } from './privacyPage';

export const privacyRoutes: RoutePlugin = async server => {
  server.get(
    '/privacy',
    { schema: { summary: 'Show the public privacy page' } },
    (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(PRIVACY_PAGE_HTML),
  );
};
