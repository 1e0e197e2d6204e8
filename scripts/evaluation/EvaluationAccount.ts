import { randomUUID } from 'node:crypto';
import { standInMailer } from '../../dev/server/standInMailer';
import { standInTranscriber } from '../../dev/server/standInTranscriber';
import type { LanguageModel } from '../../server/src/ai/LanguageModel';
import { createSession } from '../../server/src/auth/sessions';
import { buildServer } from '../../server/src/buildServer';
import { users } from '../../server/src/database/schema';
import type { ServerDependencies } from '../../server/src/dependencies';

export type EvaluationContext = Pick<
  ServerDependencies,
  'database' | 'recordingStore'
> & {
  createLanguageModel: (caseId: string) => LanguageModel;
};

/** Resolves to null on a 5xx, so that a failed model call scores as missing. */
type PostRequest = <Body>(url: string, payload: object) => Promise<Body | null>;

export type EvaluationAccount = {
  /** Runs `operation` against the real routes, with the model of `caseId`. */
  runCase: <Result>(
    caseId: string,
    now: Date,
    operation: (postRequest: PostRequest) => Promise<Result>,
  ) => Promise<Result>;
};

export async function createEvaluationAccount(
  { database, recordingStore, createLanguageModel }: EvaluationContext,
  timezone: string,
): Promise<EvaluationAccount> {
  const createdAt = new Date();
  const [user] = await database
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      timezone,
      aiNoticeAckAt: createdAt,
      createdAt,
    })
    .returning();

  return {
    async runCase(caseId, now, operation) {
      const token = await createSession(database, user.id, 'password', now);
      const headers = { authorization: `Bearer ${token}` };
      const server = buildServer({
        database,
        recordingStore,
        languageModel: createLanguageModel(caseId),
        transcriber: standInTranscriber,
        mailer: standInMailer,
        clock: { getNow: () => now },
      });
      const postRequest: PostRequest = async (url, payload) => {
        const response = await server.inject({
          method: 'POST',
          url,
          payload,
          headers,
        });
        if (response.statusCode >= 400 && response.statusCode < 500) {
          throw new Error(`${caseId}: POST ${url} returned ${response.body}`);
        }
        return response.statusCode < 400 ? response.json() : null;
      };
      return operation(postRequest).finally(() => server.close());
    },
  };
}
