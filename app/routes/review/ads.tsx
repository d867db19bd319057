export { CampaignsScreen as default } from '../../features/review/ads/campaigns-screen';
