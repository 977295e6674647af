export const settings = {
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    codeFontSize: 'Code font size',
    codeFontSizeValue: 'Code font size {{size}}',
    decreaseFontSize: 'Decrease code font size',
    increaseFontSize: 'Increase code font size',
    codeSample: 'print("Hello!")',
  },
  reminder: {
    title: 'Reminder',
    dailyReminder: 'Daily reminder',
    time: 'Time',
    timeValue: 'Reminder time, {{time}}',
    pickerTitle: 'Reminder time',
    save: 'Save',
    permissionDenied: 'Allow notifications in system settings',
    openSystemSettings: 'Open system settings',
    openSystemSettingsDetail: 'Turn on notifications there, then the reminder here',
    exactAlarms: 'Alarms & reminders',
    exactAlarmsDetail: 'Unless Snakelet is allowed here, the reminder can be an hour late',
    notificationTitle: 'Your daily Python question',
    notificationBody: 'Keep your streak going',
  },
  dataTitle: 'Your data stays on this phone',
  appVersion: 'Snakelet {{version}}',
  reset: {
    action: 'Reset progress',
    first: {
      title: 'Reset progress?',
      message:
        'This deletes all your progress, answers, scores and streak, and everything in My programs. Your settings stay.',
      confirm: 'Continue',
    },
    second: {
      title: 'Delete all progress?',
      message: 'There is no backup, so this cannot be undone.',
      confirm: 'Delete all progress',
    },
    done: 'Progress reset',
  },
  about: {
    title: 'About/licences',
    appName: 'Snakelet',
    tagline: 'Learn Python anywhere, even offline',
    appVersion: 'App version',
    contentVersion: 'Content version',
    pythonVersion: 'Python version',
    privacyTitle: 'Nothing leaves this phone',
    privacyMessage:
      'Snakelet has no account, ads, analytics or crash reports. Your progress is left out of backups too, so removing the app removes it.',
    licenses: 'Open-source licences',
  },
  storageFailure: {
    diskFull: {
      title: 'Your phone is out of space',
      message: 'Your progress is safe. Free up some space, then try again.',
    },
    corrupt: {
      title: 'Your saved data is damaged',
      message: 'If trying again does not help, reset it to start afresh.',
    },
    unknown: {
      title: 'Your saved data did not open',
      message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
    },
    retryFailed: 'Your saved data still does not open',
    reset: 'Reset local data',
    confirmTitle: 'Reset local data?',
    confirmMessage:
      'This deletes all your progress, code and settings from this phone. It cannot be undone.',
    confirm: 'Delete and start afresh',
    resetFailed: 'The data could not be reset. Restart your phone, then try again.',
  },
} as const;
