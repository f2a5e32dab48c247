import { useDispatch, useSelector } from 'react-redux';

import type { Child, User } from '../../services/api/types';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(state => state.connectivity.isOnline);
}

/** Null while signed out, including the last render of a screen that sign-out removes. */
export function useUser(): User | null {
  return useAppSelector(state => state.cache.user);
}

export function useChild(childId: string | undefined): Child | undefined {
  return useAppSelector(state =>
    state.cache.children?.find(({ id }) => id === childId),
  );
}
