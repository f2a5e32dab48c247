export const auth = {
  headline: 'Check your child’s eyesight at home',
  tagline: 'A few minutes, 3 metres and your phone.',
  signIn: 'Sign in',
  createAccount: 'Create account',
  signOut: 'Sign out',
  email: {
    label: 'E-mail',
    placeholder: 'name@example.com',
    hint: 'We’ll e-mail you a code. No password needed.',
    invalid: 'Enter an e-mail address like name@example.com.',
  },
  sendCode: 'Send code',
  consent: {
    personalData:
      'As the legal guardian, I agree to the use of my and my child’s personal data',
    healthData:
      'I agree to the use of my child’s health data, including eye-check photos',
    required: 'Both agreements are needed to create an account.',
    readNotice: 'Read the privacy notice',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'We sent a 6-digit code to',
    editEmail: 'Edit e-mail',
    label: '6-digit code',
    hint: 'The code works for 10 minutes.',
    sendAgain: 'Send again',
    sendAgainIn: 'Send again in {{time}}',
    sentAgain: 'We sent a new code. The earlier one no longer works.',
    offerAccount:
      'No account uses this e-mail. You can create one now, with the same code.',
  },
  privacy: {
    title: 'Privacy notice',
    summary:
      'Chorong uses your family’s data only to screen your child’s vision and to book the clinic you choose. We never sell it or use it for advertising.',
    personalData: {
      title: 'Personal data',
      body: 'We keep your e-mail, region, district, language and time zone, and your child’s name, birth date, sex (if you give it) and whether they wear glasses. We use them to sign you in, judge results by age and remind you of the next test.',
    },
    healthData: {
      title: 'Health data',
      body: 'We keep each test’s answers, measured distances, result and any symptoms you tick, so that you can follow your child’s vision over time.',
    },
    photos: {
      title: 'Camera and photos',
      body: 'During a test, a still picture goes to our server every 2 seconds to check the distance and the covered eye, and is then discarded. We keep one close-up of your child’s face each time an eye’s test starts or resumes, and delete it after 30 days. No video or sound is recorded.',
    },
    sharing: {
      title: 'Who else receives it',
      body: 'A clinic that you book receives your child’s name, birth date, sex, glasses, the attached result, your note and your contact details, until 30 days after the appointment. It sees photos only if you choose to share them. If the app crashes, a technical report without names or pictures goes to Google Firebase Crashlytics, which may process it outside Korea.',
    },
    rights: {
      title: 'Your choices',
      body: 'We keep your data until you delete it. You can edit or delete a child at any time, and save a copy of your data or delete your account in Settings. Deletion usually takes a day, and never more than 30. You may refuse these agreements, but Chorong can’t run a test without them.',
    },
  },
} as const;
