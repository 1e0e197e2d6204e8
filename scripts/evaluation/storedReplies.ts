import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { LanguageModel } from '../../server/src/ai/LanguageModel';
import type { Provider, StructuredPrompt } from '../../server/src/ai/provider';
import { createProviderLanguageModel } from '../../server/src/ai/providerLanguageModel';

/** `requestHash` identifies the exact request that `reply` was written for. */
type StoredReply = { requestHash: string; reply: unknown };

type ModelRequest = StructuredPrompt<unknown> & {
  key: string;
  requestHash: string;
  input: string;
};

export type ReplyStore = {
  createLanguageModel: (caseId: string) => LanguageModel;
  /** Requests with no stored reply, or one written for another version of them. */
  unansweredRequests: ModelRequest[];
};

function hashRequest(prompt: StructuredPrompt<unknown>, input: string): string {
  return createHash('sha256')
    .update(JSON.stringify([prompt, input]))
    .digest('hex')
    .slice(0, 16);
}

/**
 * Replays the replies in `filePath`, which are keyed "<case id>/<prompt name>".
 * With `recordingProvider`, unanswered requests go to it and update the file.
 */
export function openReplyStore(
  filePath: string,
  recordingProvider?: Provider,
): ReplyStore {
  const replies: Record<string, StoredReply | undefined> = JSON.parse(
    readFileSync(filePath, 'utf8'),
  );
  const unansweredRequests: ModelRequest[] = [];

  async function getReply<Reply>(
    caseId: string,
    prompt: StructuredPrompt<Reply>,
    input: string,
  ): Promise<Reply> {
    const key = `${caseId}/${prompt.responseFormat.json_schema.name}`;
    const requestHash = hashRequest(prompt, input);
    if (replies[key]?.requestHash !== requestHash) {
      if (recordingProvider) {
        replies[key] = {
          requestHash,
          reply: await recordingProvider.requestStructuredReply(prompt, input),
        };
        writeFileSync(filePath, `${JSON.stringify(replies, null, 2)}\n`);
      } else {
        unansweredRequests.push({ key, requestHash, ...prompt, input });
      }
    }
    if (!replies[key]) {
      throw new Error(`${filePath} has no reply for ${key}.`);
    }
    return prompt.responseFormat.$parseRaw(JSON.stringify(replies[key].reply));
  }

  return {
    unansweredRequests,
    createLanguageModel: caseId =>
      createProviderLanguageModel({
        model: 'stored-replies',
        requestStructuredReply: (prompt, input) =>
          getReply(caseId, prompt, input),
      }),
  };
}
