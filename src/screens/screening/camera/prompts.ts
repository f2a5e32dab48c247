import type { PositionStatus } from '../../../domain/screening/positionCheck';

/** Darkness is the likely cause when the analyzer cannot read the face. */
export function getPromptKey<Status extends PositionStatus>(
  status: Status,
  isUnderexposed: boolean,
): Status | 'underexposed' {
  const isUnreadable = status === 'noFace' || status === 'unclear';
  return isUnreadable && isUnderexposed ? 'underexposed' : status;
}
