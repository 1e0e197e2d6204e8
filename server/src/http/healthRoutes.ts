import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { RoutePlugin } from './types';

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await database.execute(sql`SELECT 1`);
      return { status: 'ok' };
    },
  );
};
