export { CheckScreen as default } from '../features/check/check-screen';
