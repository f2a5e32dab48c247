import type { screening as english } from '../en/screening';
import type { Translation } from '../translation';

export const screening: Translation<typeof english> = {};
