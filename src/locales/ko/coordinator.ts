import type { coordinator as english } from '../en/coordinator';
import type { Translation } from '../translation';

export const coordinator: Translation<typeof english> = {};
