import type { Answer, AskQuestionBody } from '@curbnote/common';

/** Bounds the conversation, whose list is not virtualized. */
const MAX_EXCHANGE_COUNT = 20;

export type Reply =
  | { status: 'pending' }
  | { status: 'answered'; answer: Answer }
  | { status: 'failed'; errorMessage: string; isRetryable: boolean };

/** One question and its reply. */
export type Exchange = { id: number; question: AskQuestionBody; reply: Reply };

export function isSameQuestion(
  first: AskQuestionBody,
  second: AskQuestionBody,
): boolean {
  return first.text === second.text && first.clientId === second.clientId;
}

/** Appends a pending exchange, which replaces a failed one with the same text. */
export function appendExchange(
  exchanges: Exchange[],
  id: number,
  question: AskQuestionBody,
): Exchange[] {
  return exchanges
    .filter(
      exchange =>
        exchange.reply.status !== 'failed' ||
        exchange.question.text !== question.text,
    )
    .concat({ id, question, reply: { status: 'pending' } })
    .slice(-MAX_EXCHANGE_COUNT);
}

export function setReply(
  exchanges: Exchange[],
  id: number,
  reply: Reply,
): Exchange[] {
  return exchanges.map(exchange =>
    exchange.id === id ? { ...exchange, reply } : exchange,
  );
}
