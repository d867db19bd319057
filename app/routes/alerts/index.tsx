export { InboxScreen as default } from '../../features/alerts/inbox/inbox-screen';
