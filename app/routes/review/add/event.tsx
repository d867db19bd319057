export { ManualEventScreen as default } from '../../../features/review/event-form/manual-event-screen';
