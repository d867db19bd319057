export { ReviewLayout as default } from '../../features/review/review-layout';
