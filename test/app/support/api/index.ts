export { createBriefing, createStock, createWatchedStock } from './default-resolvers';
export {
  dropResponse,
  failRequest,
  interceptOperation,
  listRequests,
  listUrls,
  setOnline,
  stallRequest,
} from './network';
export { api, createApiError } from './resolvers';
export { serverData } from './server-data';
export { closeSockets, emitSubscription } from './sockets';
