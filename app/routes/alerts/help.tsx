export { AlertHelpScreen as default } from '../../features/alerts/help/help-screen';
