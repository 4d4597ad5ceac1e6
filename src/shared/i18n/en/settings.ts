export const settings = {
  reminders: {
    title: 'Reminders',
    defaultReminder: 'Default reminder',
    customDescription: 'Pick a time for each record',
    timeOfDay: 'Time of day',
    followUps: 'Remind again when overdue',
    followUpsDescription: 'The day after, then every week',
  },
  notifications: {
    label: 'Notifications',
    status: { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Blocked' },
    undeterminedDescription: 'Tap to allow reminders',
    inexactAlarms: 'Reminders can arrive late',
    inexactAlarmsDescription: 'Allow “Alarms & reminders” to get them on the minute.',
    sendTest: 'Send a test reminder',
    testTitle: 'Test reminder',
    testBody: 'Reminders from Backby will look like this.',
    testSent: 'Test reminder sent.',
    testBlocked: 'Turn on notifications first, then try again.',
    testFailed: "Couldn't send the test reminder.",
  },
  general: {
    title: 'General',
    appearance: 'Appearance',
    appearanceOption: { system: 'System', light: 'Light', dark: 'Dark' },
    currency: 'Currency',
  },
  dataTitle: 'Your data',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      "Every record, person, photo and reminder will be removed from this phone. This can't be undone.",
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    succeeded: 'All data deleted.',
    failed: "Some of your data couldn't be deleted. Try again.",
  },
  about: {
    title: 'About',
    version: 'Version',
    privacy: 'What leaves this phone',
    records:
      "Your records and photos leave only when you share, export or back them up, or in your phone's own backup.",
    crashReports:
      'If Backby hits an error, it sends a technical report to Sentry, with no titles, notes or names.',
    noCrashReports: 'Backby itself sends nothing.',
  },
} as const;
