import Speech from '@mhpdev/react-native-speech';
import { trigger } from 'react-native-haptic-feedback';

import type { Language } from '../../../locales/language';
import type { CrashReporter } from '../crashReporter';
import type { FeedbackService } from '../feedback';

const VOICE_LANGUAGES: Record<Language, string> = { ko: 'ko-KR', en: 'en-US' };

/** A speech failure is reported, not thrown: every spoken prompt is also on screen. */
export function createFeedback(crashReporter: CrashReporter): FeedbackService {
  let latestRequestId = 0;

  async function replaceSpeech(
    text: string,
    language: Language,
  ): Promise<void> {
    const requestId = ++latestRequestId;
    // Speech.speak queues behind the utterance in progress.
    await Speech.stop();
    if (requestId === latestRequestId) {
      // The app has its own mute button, so the ringer switch does not apply.
      await Speech.speak(text, {
        language: VOICE_LANGUAGES[language],
        silentMode: 'ignore',
      });
    }
  }

  return {
    speakText(text, language) {
      replaceSpeech(text, language).catch(crashReporter.recordError);
    },

    stopSpeech() {
      latestRequestId += 1;
      Speech.stop().catch(crashReporter.recordError);
    },

    triggerHaptic: () => trigger('impactLight'),
  };
}
