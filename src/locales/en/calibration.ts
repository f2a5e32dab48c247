export const calibration = {
  screen: {
    title: 'Screen size',
    reference: { card: 'Bank card', ruler: 'Ruler' },
    instruction: {
      card: 'Lay a bank card sideways over the right half of the shape. Resize until the top and bottom edges match.',
      ruler:
        'Lay a ruler along the scale. Resize it until 0 and 5 match the ruler’s 0 and 5 cm.',
    },
    outline: { card: 'Card outline, 54 mm high', ruler: 'Scale, 5 cm long' },
    muchSmaller: 'Much smaller',
    smaller: 'Smaller',
    larger: 'Larger',
    muchLarger: 'Much larger',
    save: 'It matches',
    reset: 'Use the phone’s own size',
    mismatch: {
      title: 'Do the edges match exactly?',
      message:
        'This differs from the size that your phone reports. A wrong size makes every result wrong.',
      confirm: 'Yes, save it',
      dismiss: 'Check again',
    },
  },
  distance: {
    title: 'Measure 3 m',
    heading: 'Measure once, for a year of tests',
    message:
      'Every child’s face is a little different. One measurement teaches this phone what 3 m looks like for {{name}}.',
    steps: {
      phone: 'Prop the phone upright at eye height',
      tape: 'Measure exactly 3\u00A0m from the screen with a tape, and mark the floor',
      child: 'Stand your child on the mark, with both eyes open',
    },
    lastMeasured: 'Last measured on {{date}}',
    start: 'Start measuring',
    measuring: {
      title: 'Stay on the mark',
      hint: 'Look at the phone and keep still',
    },
    unclear: { title: 'Look straight ahead', hint: 'Keep both eyes open' },
    progress: '{{number}} of {{total}} measurements',
    again: 'Measure again',
    analyzerFailure: 'The service isn’t answering. Nothing was saved.',
    plausible: {
      title: 'Distance saved',
      message:
        'This phone now knows what 3 m looks like for {{name}}. It’s kept for 12 months.',
    },
    tooClose: {
      title: 'That looks closer than 3 m',
      message:
        'Nothing was saved. Check the tape from the screen to your child’s eyes, and that nobody else is in view.',
    },
    tooFar: {
      title: 'That looks farther than 3 m',
      message:
        'Nothing was saved. Check the tape from the screen to your child’s eyes, and that they face the phone.',
    },
  },
} as const;
