import { CampaignReview } from '@egx/app/features/review/ads/campaign-review';
import { screen } from '@testing-library/react-native';
import { renderInApp } from '../../support/render';

const CAMPAIGN = {
  id: 'coffee',
  startDate: '2026-06-01',
  isPaused: false,
  viewCount: 12_000,
  tapCount: 180,
  openReports: [],
  ad: {
    advertiserAr: 'قهوة النيل',
    advertiserEn: 'Nile Coffee',
    textAr: 'قهوة طازجة',
    textEn: 'Fresh coffee',
    url: 'https://coffee.example/',
    endDate: '2026-06-30',
  },
};

it("shows a campaign's views, taps and tap rate", () => {
  renderInApp(<CampaignReview campaign={CAMPAIGN} />);
  for (const text of ['12,000', '180', /1\.5%/]) expect(screen.getByText(text)).toBeOnTheScreen();
});
