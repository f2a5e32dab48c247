import { isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';

import { accountApi } from '../../services/api/accountApi';
import { getErrorCode } from '../../services/api/apiError';
import { privacyApi } from '../../services/api/privacyApi';
import { sessionEnded } from './sessionSlice';

/** Matches each response that reveals a pending deletion, also one requested on another phone. */
export function isDeletionPending(action: UnknownAction): boolean {
  if (accountApi.endpoints.getUser.matchFulfilled(action)) {
    return action.payload.deletionStatus === 'pending';
  }
  if (isRejectedWithValue(action)) {
    return getErrorCode(action.payload) === 'deletion_pending';
  }
  return privacyApi.endpoints.requestDeletion.matchFulfilled(action);
}

/** Matches the actions on which a slice must drop the account's data. */
export function isAccountReset(action: UnknownAction): boolean {
  return sessionEnded.match(action) || isDeletionPending(action);
}
