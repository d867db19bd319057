export { OtherEventScreen as default } from '../../../features/review/forms/manual-event-screen';
