import Speech from '@mhpdev/react-native-speech';
import { trigger } from 'react-native-haptic-feedback';

import { createFeedback } from './feedback';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

const recordError = jest.fn();
const feedback = createFeedback({ recordError });

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Speech.stop.mockResolvedValue(undefined);
});

test.each([
  ['ko', 'ko-KR'],
  ['en', 'en-US'],
])('speaks %s with the %s voice', async (language, expectedVoice) => {
  feedback.speakText('text', language);
  await jest.runAllTimersAsync();

  expect(Speech.speak).toHaveBeenCalledWith('text', {
    language: expectedVoice,
    silentMode: 'ignore',
  });
});

test('speaks only the later of two prompts', async () => {
  feedback.speakText('Move back', 'en');
  feedback.speakText('Hold still', 'en');
  await jest.runAllTimersAsync();

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Hold still']);
});

test('stopSpeech cancels a prompt that has not started', async () => {
  feedback.speakText('Move back', 'en');
  feedback.stopSpeech();
  await jest.runAllTimersAsync();

  expect(Speech.speak).not.toHaveBeenCalled();
});

test('reports a failure of the speech engine', async () => {
  const error = new Error('No engine');
  Speech.speak.mockRejectedValue(error);

  feedback.speakText('Move back', 'en');
  await jest.runAllTimersAsync();

  expect(recordError).toHaveBeenCalledWith(error);
});

test('triggers a light haptic', () => {
  feedback.triggerHaptic();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
