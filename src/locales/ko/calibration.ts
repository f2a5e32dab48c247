import type { calibration as english } from '../en/calibration';
import type { Translation } from '../translation';

export const calibration: Translation<typeof english> = {};
