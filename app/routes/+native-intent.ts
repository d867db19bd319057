export { redirectIncomingShare as redirectSystemPath } from '../features/check/incoming-share';
