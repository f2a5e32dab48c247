/** Runs the background work of a session. */
export function SessionEffects(): null {
  return null;
}
