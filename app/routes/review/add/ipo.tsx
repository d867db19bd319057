export { IpoScreen as default } from '../../../features/review/forms/manual-event-screen';
