export { SourceHealthScreen as default } from '../../features/review/source-health-screen';
