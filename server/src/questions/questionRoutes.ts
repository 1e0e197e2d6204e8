import { answerSchema, askQuestionBodySchema } from '@curbnote/common';
import type { RoutePlugin } from '../http/types';
import { askQuestion } from './askQuestion';

export const questionRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/questions',
    {
      onRequest: server.requireProviderAccess,
      schema: {
        summary: "Answer a question from the user's own records",
        body: askQuestionBodySchema,
        response: { 200: answerSchema },
      },
    },
    request => askQuestion(dependencies, request.user, request.body),
  );
};
