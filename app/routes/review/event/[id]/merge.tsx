export { MergeScreen as default } from '../../../../features/review/event/merge-screen';
