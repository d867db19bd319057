export { EventScreen as default } from '../../features/event/event-screen';
