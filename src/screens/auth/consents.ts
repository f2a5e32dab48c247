import type { Schemas } from '../../services/api/types';

export type Consents = Schemas['ConsentsRequest'];

export const NO_CONSENTS: Consents = { personalData: false, healthData: false };

export function hasAllConsents(consents: Consents): boolean {
  return consents.personalData && consents.healthData;
}
