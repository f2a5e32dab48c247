export const reminders = {
  due7d: {
    title: '{{name}}’s vision test is due in a week',
    body: 'It takes a few minutes at home, in a bright room.',
  },
  due0d: {
    title: '{{name}}’s vision test is due today',
    body: 'Open Chorong to check both eyes.',
  },
  appt24h: {
    title: '{{name}}’s eye appointment is tomorrow',
    body: 'Open Chorong for the time and the clinic.',
  },
  prompt: {
    title: 'Don’t miss the next test',
    message: 'Get a reminder a week before and on the day.',
    confirm: 'Remind me',
  },
} as const;
