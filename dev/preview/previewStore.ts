/** The state lives in localStorage, which survives a reload and connects the desktop shell to its iframe. */
import { useSyncExternalStore } from 'react';

import {
  DEFAULT_PREVIEW_STATE,
  PREVIEW_STATE_KEY,
  type PreviewState,
} from './previewState';

const listeners = new Set<() => void>();
let state = readStoredState();

function readStoredState(): PreviewState {
  const storedJson = localStorage.getItem(PREVIEW_STATE_KEY) ?? '{}';
  return { ...DEFAULT_PREVIEW_STATE, ...JSON.parse(storedJson) };
}

function publishStoredState(): void {
  state = readStoredState();
  listeners.forEach(listener => listener());
}

window.addEventListener('storage', publishStoredState);

export function getPreviewState(): PreviewState {
  return state;
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  const nextState = { ...readStoredState(), ...changes };
  localStorage.setItem(PREVIEW_STATE_KEY, JSON.stringify(nextState));
  publishStoredState();
}

export function subscribeToPreviewState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls `listener` each time the value of `key` changes. */
export function subscribeToPreviewValue(
  key: keyof PreviewState,
  listener: () => void,
): () => void {
  let previousValue = state[key];
  return subscribeToPreviewState(() => {
    if (state[key] !== previousValue) {
      previousValue = state[key];
      listener();
    }
  });
}

export function usePreviewState(): PreviewState {
  return useSyncExternalStore(subscribeToPreviewState, getPreviewState);
}
