import type { AskQuestionBody } from '@curbnote/common';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import type { QuestionsApi } from '../../api/questionsApi';
import { useApiClient } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectClients, updateDraft } from '../../store';
import {
  appendExchange,
  type Exchange,
  isSameQuestion,
  type Reply,
  setReply,
} from './conversation';

export const QUESTION_DRAFT_KEY = 'ask';

type Conversation = {
  exchanges: Exchange[];
  /** Never rejects. Does nothing while the same question is pending. */
  askQuestion: (question: AskQuestionBody) => Promise<void>;
  retryQuestion: (question: AskQuestionBody) => void;
  clearConversation: () => void;
};

async function fetchReply(
  api: QuestionsApi,
  question: AskQuestionBody,
): Promise<Reply> {
  try {
    return { status: 'answered', answer: await api.askQuestion(question) };
  } catch (error) {
    return {
      status: 'failed',
      errorMessage: getErrorMessage(error),
      isRetryable: !hasErrorCode(error, 'not_found', 'invalid_input'),
    };
  }
}

/** The questions asked since launch. They are held in memory only. */
export function useConversation(): Conversation {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const lastIdRef = useRef(0);
  // Not state, because a second tap can arrive before the next render.
  const pendingQuestionsByIdRef = useRef(new Map<number, AskQuestionBody>());

  const askQuestion = useCallback(
    async (question: AskQuestionBody): Promise<void> => {
      const pendingQuestionsById = pendingQuestionsByIdRef.current;
      const pendingQuestions = [...pendingQuestionsById.values()];
      if (pendingQuestions.some(pending => isSameQuestion(pending, question))) {
        return;
      }
      lastIdRef.current += 1;
      const id = lastIdRef.current;
      pendingQuestionsById.set(id, question);
      setExchanges(current => appendExchange(current, id, question));

      const reply = await fetchReply(api, question);
      if (!pendingQuestionsById.has(id)) {
        // The conversation was cleared during the request.
        return;
      }
      pendingQuestionsById.delete(id);
      setExchanges(current => setReply(current, id, reply));
      if (reply.status === 'failed') {
        dispatch(
          updateDraft(QUESTION_DRAFT_KEY, text =>
            text.trim() === '' ? question.text : text,
          ),
        );
      }
    },
    [api, dispatch],
  );

  const retryQuestion = useCallback(
    (question: AskQuestionBody): void => {
      dispatch(
        updateDraft(QUESTION_DRAFT_KEY, text =>
          text === question.text ? '' : text,
        ),
      );
      askQuestion(question);
    },
    [askQuestion, dispatch],
  );

  const clearConversation = useCallback((): void => {
    pendingQuestionsByIdRef.current.clear();
    setExchanges([]);
  }, []);

  // Any answer may quote the removed client.
  useClientRemovalEffect(clearConversation);

  return { exchanges, askQuestion, retryQuestion, clearConversation };
}

/** Calls `onRemoved` after a client has been deleted or merged into another. */
function useClientRemovalEffect(onRemoved: () => void): void {
  const clientCount = useAppSelector(state => selectClients(state).length);
  const previousCountRef = useRef(clientCount);
  useEffect(() => {
    if (clientCount < previousCountRef.current) {
      onRemoved();
    }
    previousCountRef.current = clientCount;
  }, [clientCount, onRemoved]);
}
