export { ReminderListScreen as default } from '@/src/components/reminders/ReminderListScreen';
