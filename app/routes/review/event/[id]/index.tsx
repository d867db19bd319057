export { ReviewEventScreen as default } from '../../../../features/review/event/review-event-screen';
