import { ExponentialBackoff, WebsocketBuilder } from 'websocket-ts';

import type { AppThunk } from '../../shared/redux/store';
import { APPOINTMENT_CHANGE_TAGS } from './appointmentsApi';
import { baseApi } from './baseApi';

const EVENTS_UNAVAILABLE_CLOSE_CODE = 1011;
const TOKEN_REFUSED_CLOSE_CODE = 4401;
const SESSION_ENDED_CLOSE_CODE = 4403;

const MIN_BACKOFF_BASE_MS = 500;
const MAX_BACKOFF_EXPONENT = 6;

/** Waits 1 to 2 s at first and 32 to 64 s at most. The random base spreads phones after a restart. */
class ReconnectBackoff extends ExponentialBackoff {
  constructor() {
    const baseMs = Math.round(MIN_BACKOFF_BASE_MS * (1 + Math.random()));
    super(baseMs, MAX_BACKOFF_EXPONENT);
  }

  /** websocket-ts calls this on every open, but a server without Redis opens and then closes. */
  override reset(): void {}

  resetOnReady(): void {
    super.reset();
  }
}

/** Refetches what the server reports as changed. Returns the function that disconnects. */
export function connectLiveEvents(): AppThunk<() => void> {
  return (dispatch, _getState, { apiUrl, tokenStorage }) => {
    const { invalidateTags } = baseApi.util;
    const backoff = new ReconnectBackoff();

    const socket = new WebsocketBuilder(
      `${apiUrl.replace(/^http/, 'ws')}/events`,
    )
      .withBackoff(backoff)
      .onOpen(async () => {
        const accessToken = (await tokenStorage.loadTokens())?.accessToken;
        socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
      })
      .onMessage((_socket, { data }) => {
        const { type }: { type: string } = JSON.parse(data);
        if (type === 'ready') {
          backoff.resetOnReady();
        }
        // Events are not replayed, so `ready` stands for any missed while disconnected.
        if (type === 'ready' || type === 'appointment.changed') {
          dispatch(invalidateTags([...APPOINTMENT_CHANGE_TAGS]));
        } else if (type === 'slots.changed') {
          dispatch(invalidateTags(['Slot']));
        }
      })
      .onClose((_socket, { code }) => {
        if (code === EVENTS_UNAVAILABLE_CLOSE_CODE) {
          // While the server cannot send events, each reconnection attempt also polls.
          dispatch(invalidateTags([...APPOINTMENT_CHANGE_TAGS]));
        }
        const hasSessionEnded = code === SESSION_ENDED_CLOSE_CODE;
        if (hasSessionEnded) {
          socket.close();
        }
        if (hasSessionEnded || code === TOKEN_REFUSED_CLOSE_CODE) {
          // On the 401 of this refetch, the HTTP client refreshes the token or ends the session.
          dispatch(invalidateTags(['User']));
        }
      })
      .build();

    return () => socket.close();
  };
}
