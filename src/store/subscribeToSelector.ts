import type { Unsubscribe } from '../device/types';
import type { AppStore, RootState } from './types';

/** Calls `listener` whenever `selectValue` returns a different value. */
export function subscribeToSelector(
  store: AppStore,
  selectValue: (state: RootState) => unknown,
  listener: () => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener();
    }
  });
}
