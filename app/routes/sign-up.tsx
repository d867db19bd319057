export { SignUpScreen as default } from '../features/account/sign-in-screen';
