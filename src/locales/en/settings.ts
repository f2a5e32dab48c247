export const settings = {
  role: {
    guardian: 'Parent or guardian',
    coordinator: 'Coordinator · {{clinic}}',
  },
  cycle: {
    section: 'Test cycle',
    label: 'Test cycle for {{name}}',
    months: '{{count}} months',
    nextTest: 'Next test: {{date}}',
    afterRefer:
      'After a Refer result, the next test is due after one month, whatever the cycle.',
  },
  calibration: {
    measuredOn: 'Measured {{date}}',
    notMeasured: 'Not measured yet',
    screenMeasured: 'Measured with a card or ruler',
    screenHint: 'Check it with a card or ruler',
  },
  phoneSection: 'This phone',
  notifications: {
    label: 'Reminders',
    description: 'Before each test and appointment',
    deniedTitle: 'Reminders can’t reach you',
    denied:
      'Notifications for Chorong are turned off in your phone’s settings.',
  },
  accountSection: 'Account',
  language: 'Language',
  region: {
    label: 'Region',
    KR: 'South Korea',
    other: 'Outside Korea',
    message:
      'Clinics can be booked in Korea only. Tests and history work everywhere.',
  },
  district: {
    label: 'District',
    notSet: 'Not set',
    title: 'Your district',
    search: 'Search districts',
    placeholder: 'Mapo-gu or 마포구',
    hint: 'Clinics are sorted by distance from here.',
    resultCount_one: '{{count}} district found',
    resultCount_other: '{{count}} districts found',
    emptyTitle: 'No district found',
    emptyMessage:
      'Search for a city, county or district, such as Suwon or Mapo-gu, in English or Korean.',
  },
  privacySection: 'Privacy',
  export: {
    label: 'Save a copy of your data',
    description: 'Children, tests and appointments',
    preparing: 'Preparing the file…',
  },
  deletion: {
    label: 'Request data deletion',
    heading: 'Delete your account and its data',
    message:
      'Deletion usually takes a day, and at most 30 days. We’ll e-mail {{email}} when it’s done.',
    consequencesTitle: 'What happens',
    consequences: {
      data: 'Your children’s profiles, tests and photos are deleted.',
      appointments:
        'Open appointments are cancelled at once, and the clinics are told.',
      reminders:
        'Reminders stop, and saved results are removed from this phone.',
      inbox: 'You lose access to your clinic’s inbox and slots at once.',
      clinic: 'The clinic’s slots and appointments stay as they are.',
      irreversible: 'You can’t use the account again or undo the request.',
    },
    request: 'Request deletion',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'This can’t be undone. Your account closes right away.',
    confirm: 'Delete my account',
    dismiss: 'Keep my account',
  },
  pending: {
    title: 'Account deletion',
    heading: 'Your data is being deleted',
    status: 'Status',
    pending: 'Pending',
    requestedOn: 'Requested',
    deadline: 'Done by',
  },
  licenses: {
    title: 'Open-source licences',
    credits: 'Fonts, models and data',
    packages: 'Software',
  },
  signOut: {
    title: 'Sign out?',
    guardian:
      'Reminders stop and saved results are removed from this phone. Your results stay in your account.',
    coordinator: 'You’ll need a new e-mail code to sign in again.',
  },
  version: 'Chorong {{version}}',
} as const;
