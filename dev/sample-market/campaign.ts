import { addDays, type IsoDate } from '@egx/rules/market-time';
import type { CampaignInput } from '@egx/server/ads/campaign-schema';

/** A campaign of an invented advertiser that starts on `startDate`. */
export function createSampleCampaign(startDate: IsoDate): CampaignInput {
  return {
    id: 'sample-dahabiya',
    advertiserAr: 'دهبية القمر للرحلات النيلية',
    advertiserEn: 'Moon Dahabiya Cruises',
    textAr: 'أربع ليالٍ على النيل بين الأقصر وأسوان، بإقامة كاملة ومرشد مرافق.',
    textEn: 'Four nights on the Nile between Luxor and Aswan, with full board and a guide.',
    url: 'https://dahabiya.example/luxor-aswan',
    startDate,
    endDate: addDays(startDate, 30),
  };
}
