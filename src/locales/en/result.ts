export const result = {
  title: 'Result',
  withGlasses: 'with glasses',
  withoutGlasses: 'without glasses',
  headline: {
    normal: '{{name}} sees as expected',
    drop: '{{name}} saw less than last time',
    symptoms: '{{name}} should see an eye doctor',
    recheck: 'Test {{name}} again soon',
    refer: 'Have {{name}}’s eyes examined',
  },
  reason: {
    none: 'Both eyes are in the expected range at age\u00A0{{age}}.',
    rightEyeLow:
      'The right eye sees less clearly than expected at age\u00A0{{age}}.',
    leftEyeLow:
      'The left eye sees less clearly than expected at age\u00A0{{age}}.',
    bothEyesLow:
      'Both eyes see less clearly than expected at age\u00A0{{age}}.',
    gap: 'One eye is weaker than the other.',
    rightEyeBorderline:
      'The right eye is just below the expected range at age\u00A0{{age}}.',
    leftEyeBorderline:
      'The left eye is just below the expected range at age\u00A0{{age}}.',
    bothEyesBorderline:
      'Both eyes are just below the expected range at age\u00A0{{age}}.',
  },
  adviceTitle: 'What to do',
  advice: {
    normal:
      'Test again when it is due. See an eye doctor if you notice squinting, a turned eye, a head tilt or a white pupil.',
    drop: 'Test again within a few days. If the result stays lower than before, see an eye doctor.',
    symptoms:
      'Ask an eye doctor about the signs you noticed. This test can’t explain them.',
    recheck:
      'Test again within a few days, when your child is rested. If the result is no better, see an eye doctor.',
    refer: 'See an eye doctor to find out why. Early treatment works best.',
    referForGap:
      'See an eye doctor, since this can be an early sign of a lazy eye. A lapse of attention can cause it too, so you can test again after a rest. This result stays in History.',
  },
  symptoms: {
    title: 'See an eye doctor about what you noticed',
    urgentTitle: 'See an eye doctor today or tomorrow',
    advice: 'These signs need an examination, whatever the result:',
    urgentAdvice:
      'A white glow in the pupil can be a sign of a serious eye disease. Call a clinic now instead of waiting for a booking. You noticed:',
    findClinic: 'Find a clinic',
  },
  warning: {
    R: 'Right eye dropped {{count}} levels',
    L: 'Left eye dropped {{count}} levels',
    dropDetail: 'From {{previous}} on {{date}} to {{current}}.',
    gap: 'The eyes differ by {{count}} levels',
    gapDetail: 'Right\u00A0{{right}}, left\u00A0{{left}}.',
  },
  acuityLabel: '{{eye}}: {{acuity}}',
  belowLowestAcuity: 'below 0.1',
  expectedRange:
    'Expected at age\u00A0{{age}}: {{acuity}} or higher in each eye, and no more than one level apart.',
  nextTest: 'Next test',
  nextRoutineTest: 'Next routine test',
  distance: 'Measured distance',
  disclaimer:
    'This is a screening, not a diagnosis. If sight worsens suddenly or an eye hurts, get care the same day.',
  newerResult: 'There is a newer result, from {{date}}.',
  openNewerResult: 'Open the latest result',
  localDoctor: {
    title: 'See an eye doctor near you',
    message:
      'Booking is available in Korea only. Share the report with a local eye doctor, ideally one who treats children.',
  },
  findSpecialist: 'Find a specialist',
  testAgain: 'Test again',
  unfinished: {
    title: 'This test has no result',
    message: 'It ended before both eyes were tested.',
  },
  report: {
    share: 'Share report',
    title: 'Report for the doctor',
    message:
      'A one-page PDF with this result, the answers at each level and earlier tests. It includes your child’s name and birth date.',
    language: 'Language of the report',
    confirm: 'Share PDF',
    offline: 'The report needs a connection.',
  },
  simulation: {
    title: 'See how it may look',
    result: 'As measured',
    clear: 'Clear sight',
    comparison: 'If it were {{acuity}}',
    noticeTitle: 'Only an approximation',
    notice:
      'Real sight can be worse than this picture suggests, and children rarely notice blur themselves. Follow the advice on the result, not the picture.',
    pictureLabel:
      'A classroom, blurred to approximate an eyesight of {{acuity}}',
  },
} as const;
