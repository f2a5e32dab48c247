import type { Language } from '../../locales/language';

export interface FeedbackService {
  /** Interrupts any speech in progress. */
  speakText(text: string, language: Language): void;
  stopSpeech(): void;
  triggerHaptic(): void;
}
