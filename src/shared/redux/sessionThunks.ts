import { authApi } from '../../services/api/authApi';
import { baseApi } from '../../services/api/baseApi';
import type { SessionTokens } from '../../services/device/tokenStorage';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

export function startSession(tokens: SessionTokens): AppThunk {
  return async (dispatch, _getState, { tokenStorage, device }) => {
    // After a failed keychain write, the tokens in memory last until the app is closed.
    await tokenStorage
      .saveTokens(tokens)
      .catch(device.crashReporter.recordError);
    dispatch(sessionStarted());
  };
}

/** Removes the account's tokens and data from this phone. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage, device }) => {
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
    await tokenStorage.clearTokens().catch(device.crashReporter.recordError);
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    const tokens = await tokenStorage.loadTokens();
    dispatch(tokens ? sessionStarted() : sessionEnded());
  };
}

/** Ends the session on this phone even when the server cannot be told. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().connectivity.isOnline) {
      await dispatch(authApi.endpoints.revokeSession.initiate());
    }
    await dispatch(endSession());
  };
}
