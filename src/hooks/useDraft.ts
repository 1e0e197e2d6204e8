import { useCallback } from 'react';
import { selectDraft } from '../store/drafts/draftsSlice';
import { saveDraft } from '../store/drafts/draftStorage';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Like `useState('')`, but the text survives the app being killed. A change
 * re-renders only the components that use `key`.
 */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => selectDraft(state, key));
  const setText = useCallback(
    (nextText: string): void => {
      dispatch(saveDraft(key, nextText));
    },
    [dispatch, key],
  );
  return [text, setText];
}
