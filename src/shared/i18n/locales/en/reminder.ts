export const reminder = {
  notification: {
    channelName: 'Daily reminder',
    title: 'Today’s challenge is waiting',
    body: 'One answer completes your day. Find out what stuck.',
  },
  groupTitle: 'Reminder',
  title: 'Daily reminder',
  detail: 'Skipped once you’ve played',
  deniedDetail: 'Needs notifications',
  time: 'Time',
  timeDialogTitle: 'Reminder time',
  saveFailed: 'Your reminder wasn’t changed. {{advice}}',
  scheduleFailed:
    'This phone couldn’t schedule your reminder. Turn it off and on to try again.',
  permission: {
    title: 'Notifications',
    granted: 'Allowed',
    denied: 'Not allowed',
    undetermined: 'Not asked yet',
    deniedMessage:
      'Notifications for Witmark are turned off on this phone. Allow them to get your daily reminder.',
    openSettings: 'Open system settings',
    openSettingsFailed: 'We couldn’t open the system settings.',
  },
} as const;
