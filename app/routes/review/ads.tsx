export { CampaignsScreen as default } from '../../features/ads/campaigns-screen';
