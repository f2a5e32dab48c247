import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

// Every axios instance that the app creates inherits the default instance's adapter.

/** Answers the requests that `api` has no handler for: `renderApp`'s defaults, or else 404. */
export const defaultApi = new MockAdapter(axios);

/** The fake HTTP layer. Its handlers and history are reset after each test. */
export const api = new MockAdapter(axios, { onNoMatch: 'passthrough' });

afterEach(() => {
  api.reset();
  defaultApi.reset();
});

/** Returns the parsed JSON bodies of the requests sent so far, oldest first. */
export function getRequestBodies(
  method: 'post' | 'patch',
  url: string,
): unknown[] {
  return api.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data ?? 'null'));
}
