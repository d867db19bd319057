export { RateDecisionScreen as default } from '../../../features/review/forms/rate-decision-screen';
