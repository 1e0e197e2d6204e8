import { tmpdir } from 'node:os';
import type { FastifySchema } from 'fastify';
import { getDatabaseUrl } from '../../dev/environment';
import { standInLanguageModel } from '../../dev/server/standInLanguageModel';
import { standInMailer } from '../../dev/server/standInMailer';
import { standInTranscriber } from '../../dev/server/standInTranscriber';
import { buildServer } from '../../server/src/buildServer';
import { systemClock } from '../../server/src/clock';
import { openDatabase } from '../../server/src/database/connection';
import { createFileRecordingStore } from '../../server/src/recordings/fileRecordingStore';

export type Route = {
  /** The method and the URL pattern, as in "GET /notes/:id". */
  name: string;
  method: string;
  url: string;
  schema: FastifySchema;
  requiresSession: boolean;
};

/**
 * Returns the server's route table, without the implicit HEAD routes. No request
 * is sent, so the pool opens no connection and the store writes no file.
 */
export async function listRoutes(): Promise<Route[]> {
  const server = buildServer({
    database: openDatabase(getDatabaseUrl()),
    recordingStore: createFileRecordingStore(tmpdir()),
    languageModel: standInLanguageModel,
    transcriber: standInTranscriber,
    mailer: standInMailer,
    clock: systemClock,
  });
  const routes: Route[] = [];
  server.addHook('onRoute', function addRoute({ method, url, schema = {} }) {
    routes.push({
      name: `${method} ${url}`,
      method: String(method),
      url,
      schema,
      requiresSession: this.hasRequestDecorator('session'),
    });
  });
  await server.ready();
  await server.close();
  return routes.filter(route => route.method !== 'HEAD');
}
