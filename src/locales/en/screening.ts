export const screening = {
  title: '{{name}}’s test',
  steps: { prepare: 'Prepare', position: 'Position', test: 'Test' },
  mute: 'Turn voice guidance off',
  unmute: 'Turn voice guidance on',
  backToHome: 'Back to Home',
  findClinic: 'Find a clinic',
  distance: '{{distance}} m',
  guide: {
    showStep: 'Step {{step}}: {{title}}',
    phone: {
      title: 'Prop the phone upright',
      message:
        'Put it at your child’s eye height, with the screen facing them.',
    },
    child: {
      title: 'Stand your child 3 metres away',
      message:
        'That’s about four big adult steps. The camera checks it for you.',
    },
    guardian: {
      title: 'Stand beside the phone',
      message: 'You tap the answers. Stay out of the camera’s view.',
    },
  },
  checklist: {
    light: 'The room is bright',
    withGlasses: 'Testing with glasses',
    withoutGlasses: 'Testing without glasses',
    glassesAdvice: 'Children who have glasses should wear them.',
    option: { withGlasses: 'Glasses on', withoutGlasses: 'No glasses' },
    cover: 'An eye cover is ready',
    coverAdvice: 'A patch, a big spoon or a flat palm',
    incomplete: 'Confirm light, eye cover and glasses first',
  },
  symptoms: {
    title: 'Have you noticed any of these?',
    message: 'Optional. They don’t change the score.',
    eyeTurn: 'An eye that turns in or out',
    whitePupil: 'A white glow in the pupil',
    squinting: 'Narrowing the eyes to see',
    headTilt: 'Tilting the head to look',
    advice: 'Please see an eye doctor about this, whatever today’s result is.',
    urgentAdvice:
      'A white pupil needs an eye doctor right away, whatever today’s result is.',
  },
  preparation: {
    practice: 'Practise pointing',
    practiceFirst: 'Practise first',
    practiceDescription: 'A one-minute game with no score',
    distance: 'Measure 3 m with a tape',
    distanceDescription: 'For a more exact distance',
    screen: 'Check the screen size',
    screenDescription: 'Keeps the symbols at their true size',
    measured: 'Done',
    screenRequired: 'Measure the screen first',
    screenRequiredMessage:
      'This phone doesn’t report its screen size. Measure it with a bank card or a ruler.',
    distanceRequired: 'Measure 3 m first',
    distanceRequiredMessage:
      'This camera can’t work out distance by itself. Measure 3 m once with a tape, and we’ll remember it for a year.',
  },
  blocked: {
    offline: {
      title: 'You’re offline',
      message:
        'A test needs an internet connection to check the distance and the eye cover. Connect, and this screen will continue.',
    },
    tooYoung: {
      title: 'This test starts at age 3',
      message:
        'It’s made for children aged 3 to 12. An eye clinic can check a younger child in other ways.',
    },
    tooOld: {
      title: 'This test is for ages 3 to 12',
      message:
        'From age 13, an eye clinic or an optician is the right place for a vision check.',
    },
    smallScreen: {
      title: 'This screen is too small',
      message:
        'The largest symbol must be 44 mm wide, and a smaller one would give a wrong result. Use a larger phone or a tablet, upright and in full screen.',
    },
    displayError: {
      title: 'We couldn’t read the screen size',
      message: 'Close Chorong and open it again.',
    },
    missingChild: {
      title: 'This child is no longer here',
      message: 'The profile may have been deleted on another phone.',
    },
    permission: {
      title: 'The test needs the camera',
      message:
        'The camera checks that your child is 3 m away with the correct eye covered. No video is recorded. Allow the camera in Settings to start.',
    },
  },
  practice: {
    title: 'Practice',
    question: 'Which way do the legs point?',
    instruction:
      'Hold the phone at arm’s length. Tap the arrow that points the same way as your child’s hand.',
    correct: 'That’s it! And this one?',
    retry: 'Let’s point together, like this',
    doneTitle: 'Great pointing!',
    doneMessage:
      'The test works the same way from 3 m, and the symbols get smaller. Guessing is fine. Don’t say whether an answer is right.',
    finish: 'Get ready for the test',
    progress: 'Symbol {{number}} of {{total}}',
  },
  position: {
    title: { R: 'Testing the right eye', L: 'Testing the left eye' },
    paused: 'Paused',
    pauseNote:
      'Continue within 2 minutes. The last few symbols may be repeated.',
    pauseCause: {
      distance: 'Paused because the distance changed',
      cover: 'Paused because the eye cover moved',
      face: 'Paused because your child wasn’t clearly in view',
      connection: 'Paused because of the connection',
      device: 'Paused because the phone was interrupted',
    },
    gauge: 'Distance: {{distance}} metres. It must be 2.8 to 3.2 metres.',
    gaugeEmpty: 'Distance not measured yet. It must be 2.8 to 3.2 metres.',
    countdown: 'Starting in {{seconds}}…',
    cover: { R: 'Cover the right eye', L: 'Cover the left eye' },
    covered: { R: 'Right eye is covered', L: 'Left eye is covered' },
    underexposedNote: 'It’s quite dark. More light helps the camera.',
  },
  prompt: {
    waiting: { title: 'Look at the phone', hint: 'Checking the distance…' },
    green: { title: 'Stay there', hint: 'Get ready' },
    tooClose: { title: 'Move back', hint: 'A small step at a time' },
    tooFar: { title: 'Come closer', hint: 'A small step at a time' },
    noFace: {
      title: 'Where are you?',
      hint: 'Stand where the camera sees you',
    },
    multipleFaces: {
      title: 'One person only',
      hint: 'Only the child should be in view',
    },
    wrongEye: {
      title: 'Cover the other eye',
      hint: 'Copy the owl, like a mirror',
    },
    noCover: { title: 'Cover one eye', hint: 'Copy the owl, like a mirror' },
    unclear: {
      title: 'Look straight ahead',
      hint: 'One eye open, the other fully covered',
    },
    stale: { title: 'One moment', hint: 'The connection is slow' },
    underexposed: {
      title: 'Turn on more light',
      hint: 'It’s too dark to see you',
    },
  },
  interruption: {
    background: {
      title: 'The test is paused',
      message: 'It continues when you come back to Chorong.',
    },
    offline: {
      title: 'You’re offline',
      message: 'The test continues when the connection is back.',
    },
    cameraError: {
      title: 'The camera stopped',
      message: 'Close any other app or call that uses the camera.',
    },
    analyzerFailure: {
      title: 'Can’t check the distance',
      message: 'The service isn’t answering. Your progress is kept.',
    },
  },
  run: {
    symbol: 'Test symbol',
    progress:
      'Size {{level}} of {{levelCount}}, symbol {{number}} of {{total}}',
    question: 'Which way do the legs point? Show me with your hand.',
    answer: {
      up: 'Up',
      down: 'Down',
      left: 'Child’s left',
      right: 'Child’s right',
      unsure: 'Unsure',
    },
    undo: 'Undo',
    rejected: 'Not counted. Here’s another.',
    confirming: 'Keep the eye covered…',
  },
  rest: {
    header: 'Short rest',
    title: 'One eye done!',
    message:
      'Blink and wiggle a little. Then cover the right eye, just like the owl in a mirror.',
    speech:
      'Well done! Have a little rest. Then cover your other eye, like me.',
    next: 'Test the left eye',
  },
  finish: {
    header: 'Test finished',
    title: 'All done. Great job!',
    message: 'You can uncover your eye now.',
    saving: 'Getting the result…',
  },
  unsent: {
    waiting: {
      title: 'Answers not sent yet',
      message: 'They are saved on this phone and will be sent automatically.',
    },
    refused: {
      title: 'This test couldn’t be scored',
      message: 'We couldn’t save its answers. Please take the test again.',
    },
    send: 'Send now',
    dismiss: 'Got it',
    signOutWarning:
      'A finished test hasn’t been sent yet. If you sign out now, its result is lost.',
  },
  exit: {
    title: 'Stop the test?',
    message: 'An unfinished test gets no result. You can start again any time.',
    confirm: 'Stop the test',
    dismiss: 'Keep going',
  },
  abandoned: {
    header: 'Test stopped',
    title: 'That’s okay',
    exit: 'This test wasn’t scored. Try again when your child feels ready.',
    pauseTimeout:
      'The pause lasted more than 2 minutes, so this test wasn’t scored.',
    closedByServer:
      'This test was left too long or was started again elsewhere, so it wasn’t scored.',
    restart: 'Start again',
  },
  cannotFinish: {
    title: 'Many young children can’t finish',
    message:
      'It’s common, especially under five. A clinic can test in other ways, with no answers needed. See an eye doctor if covering one eye upsets your child much more than covering the other.',
  },
} as const;
