import { createStructuredPrompt, type ChatProvider } from '../provider';
import {
  answerReplySchema,
  type QuestionAnswerer,
  searchPlanReplySchema,
} from './QuestionAnswerer';
import {
  ANSWER_INSTRUCTIONS,
  SEARCH_PLAN_INSTRUCTIONS,
} from './questionInstructions';

const SEARCH_PLAN_PROMPT = createStructuredPrompt(
  'search_plan',
  SEARCH_PLAN_INSTRUCTIONS,
  searchPlanReplySchema,
);
const ANSWER_PROMPT = createStructuredPrompt(
  'answer',
  ANSWER_INSTRUCTIONS,
  answerReplySchema,
);

/** Requests are sent as JSON, so a user's text cannot leave its string. */
export function createProviderQuestionAnswerer(
  provider: ChatProvider,
): QuestionAnswerer {
  return {
    planSearch: request =>
      provider.requestStructuredReply(
        SEARCH_PLAN_PROMPT,
        JSON.stringify(request),
      ),
    answerQuestion: request =>
      provider.requestStructuredReply(ANSWER_PROMPT, JSON.stringify(request)),
  };
}
