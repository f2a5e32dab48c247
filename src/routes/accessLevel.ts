import type { RootState } from '../shared/redux/store';

/** Decides which screens exist. */
export type AccessLevel =
  | 'signedOut'
  | 'loadingAccount'
  | 'deletionPending'
  | 'coordinator'
  | 'guardian';

export function selectAccessLevel({ session, cache }: RootState): AccessLevel {
  if (session.status !== 'signedIn') {
    return 'signedOut';
  }
  if (cache.user === null) {
    return 'loadingAccount';
  }
  return cache.user.deletionStatus === 'pending'
    ? 'deletionPending'
    : cache.user.role;
}
