import type { User } from '@curbnote/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

const DEFAULT_CURRENCY = 'USD';

/** Why the app offers to set a password after a code sign-in. */
export type PasswordOffer = 'removed' | 'forgotten';

type AccountState = {
  /** Null only between a launch without a cache and the first refresh. */
  user: User | null;
  revision: number;
  passwordOffer: PasswordOffer | null;
};

const initialState: AccountState = {
  user: null,
  revision: 0,
  passwordOffer: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived(
      state,
      { payload }: PayloadAction<{ user: User; revision: number }>,
    ): void {
      if (payload.revision > state.revision) {
        state.user = payload.user;
        state.revision = payload.revision;
      }
    },
    passwordOffered(state, action: PayloadAction<PasswordOffer>): void {
      state.passwordOffer = action.payload;
    },
    passwordOfferDismissed(state): void {
      state.passwordOffer = null;
    },
  },
});

export const { userReceived, passwordOffered, passwordOfferDismissed } =
  accountSlice.actions;

export function selectUser(state: RootState): User | null {
  return state.account.user;
}

export function selectCurrency(state: RootState): string {
  return state.account.user?.currency ?? DEFAULT_CURRENCY;
}

/** False while the user is unknown: the server enforces the notice as well. */
export function selectNeedsAiNotice(state: RootState): boolean {
  return state.account.user?.aiNoticeAckAt === null;
}

export function selectPasswordOffer(state: RootState): PasswordOffer | null {
  return state.account.passwordOffer;
}
