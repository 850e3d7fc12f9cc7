export {usePushTokenSync} from './hooks/usePushTokenSync';
export {
  useReminderCancellation,
  useReminderSync,
} from './hooks/useReminderSync';
export {ReminderSettings} from './ui/ReminderSettings';
