import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../../locales/language';
import { useDevice } from '../../services/device/DeviceContext';
import { useAppSelector } from '../../shared/redux/hooks';

/** Speaks `text` when it appears or changes, unless guidance is muted. */
export function useSpokenGuidance(text: string | null): void {
  const { feedback } = useDevice();
  const language = resolveLanguage(useTranslation().i18n.language);
  const isMuted = useAppSelector(state => state.guidance.isMuted);

  useEffect(() => {
    if (isMuted || text === null) {
      return;
    }
    feedback.speakText(text, language);
    return () => feedback.stopSpeech();
  }, [feedback, isMuted, language, text]);
}
