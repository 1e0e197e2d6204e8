import type { Answer, AskQuestionBody } from '@curbnote/common';
import { MODEL_TIMEOUT_MS, type HttpClient } from './httpClient';

export type QuestionsApi = {
  askQuestion: (body: AskQuestionBody) => Promise<Answer>;
};

export function createQuestionsApi({ sendRequest }: HttpClient): QuestionsApi {
  return {
    askQuestion: body =>
      sendRequest('POST', '/questions', {
        data: body,
        timeoutMs: MODEL_TIMEOUT_MS,
      }),
  };
}
