import { buildVisionTest } from '../../../../test/factories/visionTest';
import { interpretTest } from './interpretation';

function interpret(overrides) {
  return interpretTest(buildVisionTest(overrides));
}

test('offers a retest for a Refer that only the gap caused', () => {
  expect(interpret({ outcome: 'refer', outcomeReasons: ['gap'] })).toEqual({
    headline: 'refer',
    reasons: ['gap'],
    advice: 'referForGap',
    isRetestOffered: true,
  });
});

test('offers no retest when an eye is also low', () => {
  expect(
    interpret({ outcome: 'refer', outcomeReasons: ['rightEyeLow', 'gap'] }),
  ).toMatchObject({
    advice: 'refer',
    isRetestOffered: false,
  });
});

test('does not attribute a gap to attention when there is a symptom', () => {
  expect(
    interpret({
      outcome: 'refer',
      outcomeReasons: ['gap'],
      symptoms: ['eyeTurn'],
    }),
  ).toMatchObject({
    advice: 'refer',
    isRetestOffered: false,
  });
});

test.each([
  ['refer', ['rightEyeLow', 'leftEyeLow'], ['bothEyesLow']],
  ['refer', ['rightEyeLow', 'leftEyeLow', 'gap'], ['bothEyesLow', 'gap']],
  [
    'recheck',
    ['rightEyeBorderline', 'leftEyeBorderline'],
    ['bothEyesBorderline'],
  ],
])('merges the %s reasons %j', (outcome, outcomeReasons, expected) => {
  expect(interpret({ outcome, outcomeReasons }).reasons).toEqual(expected);
});

test('does not reassure when a Normal result dropped', () => {
  expect(interpret({ warnings: ['drop'] }).headline).toBe('drop');
});

test.each(['normal', 'recheck'])(
  'advises a doctor for a symptom with a %s outcome',
  outcome => {
    expect(interpret({ outcome, symptoms: ['squinting'] })).toMatchObject({
      headline: 'symptoms',
      isRetestOffered: false,
    });
  },
);
