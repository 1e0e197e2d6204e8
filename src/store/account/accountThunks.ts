import type { SetPasswordBody, UpdateAccountBody } from '@curbnote/common';
import { ApiError } from '../../api/errors';
import { drainOutbox } from '../outbox/drainOutbox';
import { createRevision } from '../revision';
import { removeStaleDeletionRequest } from '../session/deletionRequest';
import type { AppThunk } from '../types';
import {
  passwordOfferDismissed,
  selectUser,
  userReceived,
} from './accountSlice';

export function updateAccount(body: UpdateAccountBody): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const user = await api.updateAccount(body);
    dispatch(userReceived({ user, revision: createRevision() }));
  };
}

export function acknowledgeAiNotice(): AppThunk {
  return async dispatch => {
    await dispatch(updateAccount({ aiNoticeAcknowledged: true }));
    dispatch(drainOutbox());
  };
}

export function setPassword(body: SetPasswordBody): AppThunk {
  return async (dispatch, getState, { api }) => {
    await api.setPassword(body);
    const user = selectUser(getState());
    if (user !== null) {
      dispatch(
        userReceived({
          user: { ...user, hasPassword: true },
          revision: createRevision(),
        }),
      );
    }
    dispatch(passwordOfferDismissed());
  };
}

/** Fetches the user, and sets the account's time zone to the phone's. */
export function refreshAccount(): AppThunk {
  return (dispatch, _getState, { api, device, jobs, outboxDatabase }) =>
    jobs.runCoalesced('refreshAccount', async () => {
      try {
        const revision = createRevision();
        const user = await api.getAccount();
        dispatch(userReceived({ user, revision }));
        await removeStaleDeletionRequest(outboxDatabase);
        const timezone = device.systemSettings.getTimeZone();
        if (user.timezone !== timezone) {
          await dispatch(updateAccount({ timezone }));
        }
      } catch (error) {
        // After a failed request, the cached user serves until the next refresh.
        if (!(error instanceof ApiError)) {
          throw error;
        }
      }
    });
}
