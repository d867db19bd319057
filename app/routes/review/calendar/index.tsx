export { ManualEntriesScreen as default } from '../../../features/review/manual-entries-screen';
