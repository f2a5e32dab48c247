export const history = {
  title: '{{name}}’s history',
  untitled: 'History',
  withGlasses: 'With glasses',
  withoutGlasses: 'Without glasses',
  testCount_one: '{{count}} test',
  testCount_other: '{{count}} tests',
  // No-break spaces keep each value on the line of its eye.
  acuities: 'Right\u00A0{{right}} · Left\u00A0{{left}}',
  rowWarning: { drop: 'Dropped', gap: 'Eyes differ', symptoms: 'Symptoms' },
  chart: {
    referralRange: 'Low for age',
    monthFormat: 'MMM YYYY',
    singleTestHint: 'After the next test, a line shows the change.',
    description_one: 'Chart of 1 test, on {{lastDate}}.',
    description_other:
      'Chart of {{count}} tests, from {{firstDate}} to {{lastDate}}.',
    eyeDescription_one: '{{eye}}: {{last}}.',
    eyeDescription_other:
      '{{eye}}: {{first}} at first, {{last}} most recently.',
    rangeDescription: '{{threshold}} or lower is low for the age.',
  },
  empty: {
    title: 'No tests yet',
    message: 'After the first test, you can follow each eye over time here.',
    withGlasses: 'No tests with glasses',
    withoutGlasses: 'No tests without glasses',
    otherTab:
      'Tests with and without glasses are kept apart, since they can’t be compared.',
  },
  childDeleted: {
    title: 'This child was removed',
    message: 'The profile and its tests are no longer in your account.',
  },
} as const;
