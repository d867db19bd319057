export { QueueScreen as default } from '../../features/review/queue/queue-screen';
