import type { result } from '../../../locales/en/result';
import type { CompletedTest } from '../../../services/api/completedTest';

/** Keys into the `result` namespace, and the actions that go with them. */
export interface Interpretation {
  headline: keyof typeof result.headline;
  reasons: (keyof typeof result.reason)[];
  advice: keyof typeof result.advice;
  isRetestOffered: boolean;
}

/** Merges a reason that applies to each eye into one sentence about both. */
function getReasons({
  outcomeReasons: reasons,
}: CompletedTest): Interpretation['reasons'] {
  if (reasons.length === 0) {
    return ['none'];
  }
  if (reasons.includes('rightEyeLow') && reasons.includes('leftEyeLow')) {
    return reasons.includes('gap') ? ['bothEyesLow', 'gap'] : ['bothEyesLow'];
  }
  if (
    reasons.includes('rightEyeBorderline') &&
    reasons.includes('leftEyeBorderline')
  ) {
    return ['bothEyesBorderline'];
  }
  return reasons;
}

/** Symptoms need a doctor, so they outrank any wording that reassures or suggests waiting. */
function getHeadline(test: CompletedTest): Interpretation['headline'] {
  if (test.outcome === 'refer') {
    return 'refer';
  }
  if (test.symptoms.length > 0) {
    return 'symptoms';
  }
  if (test.outcome === 'normal' && test.warnings.includes('drop')) {
    return 'drop';
  }
  return test.outcome;
}

/** Chooses the wording for the server's outcome. It never changes the outcome. */
export function interpretTest(test: CompletedTest): Interpretation {
  const headline = getHeadline(test);
  const reasons = getReasons(test);
  const isGapOnly = reasons.join() === 'gap' && test.symptoms.length === 0;
  return {
    headline,
    reasons,
    advice: isGapOnly ? 'referForGap' : headline,
    isRetestOffered: isGapOnly || headline === 'recheck' || headline === 'drop',
  };
}
