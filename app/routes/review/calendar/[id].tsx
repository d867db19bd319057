export { EditCalendarEntryScreen as default } from '../../../features/review/forms/calendar-entry-screen';
