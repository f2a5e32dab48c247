import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/device/deviceServices';
import { TOKENS_KEY } from '../previewState';
import { getPreviewState, updatePreviewState } from '../previewStore';
import { CameraView } from './CameraView';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createPermission } from './permissions';
import { pushGateway } from './pushGateway';

/** Android's baseline density. The symbol has its true size only on a phone. */
const POINTS_PER_INCH = 160;

export const previewDevice: DeviceServices = {
  camera: { CameraView, ...createPermission('cameraPermission') },
  connectivity,
  crashReporter: { recordError: error => console.error(error) },
  DatePicker,
  display: {
    getMetrics: async () => ({
      pixelsPerInch: getPreviewState().hasPixelDensity
        ? POINTS_PER_INCH * devicePixelRatio
        : null,
      pixelsPerPoint: devicePixelRatio,
      shortSidePx: Math.round(
        Math.min(innerWidth, innerHeight) * devicePixelRatio,
      ),
    }),
    maximizeBrightness: () =>
      updatePreviewState({ isBrightnessMaximized: true }),
    restoreBrightness: () =>
      updatePreviewState({ isBrightnessMaximized: false }),
    setKeepAwake: isKeptAwake => updatePreviewState({ isKeptAwake }),
  },
  feedback: {
    speakText(text, language) {
      updatePreviewState({ lastSpokenText: text });
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    },
    stopSpeech: () => speechSynthesis.cancel(),
    triggerHaptic() {},
  },
  fileSharing: {
    async shareFile({ fileName, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  },
  pushGateway,
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  system: {
    getLocale: () => ({
      languageCode: navigator.language.split('-')[0],
      countryCode: getPreviewState().countryCode,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    getAppVersion: () => version,
    openSettings: async () => updatePreviewState({ hasOpenedSettings: true }),
    dialPhoneNumber: async phoneNumber =>
      updatePreviewState({ lastDialedNumber: phoneNumber }),
    async hideSplashScreen() {
      document.body.dataset.ready = 'true';
    },
  },
  tokenStorage: {
    loadTokens: async () =>
      JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    saveTokens: async tokens =>
      localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  },
};
