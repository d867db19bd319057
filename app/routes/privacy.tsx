export { LegalNoticeScreen as default } from '../features/settings/legal-notice-screen';
