import type { CampaignInput } from '../../ads/campaign-schema';
import { saveCampaign } from '../../ads/campaigns';
import { parseDateCell, parseTextCell } from '../../platform/csv/cells';
import type { Importer } from './import-rows';

export const campaignImporter: Importer<CampaignInput> = {
  columns: {
    id: { header: 'id', isRequired: true, parseCell: parseTextCell },
    advertiserAr: { header: 'advertiser_ar', isRequired: true, parseCell: parseTextCell },
    advertiserEn: { header: 'advertiser_en', isRequired: true, parseCell: parseTextCell },
    textAr: { header: 'text_ar', isRequired: true, parseCell: parseTextCell },
    textEn: { header: 'text_en', isRequired: true, parseCell: parseTextCell },
    url: { header: 'url', isRequired: true, parseCell: parseTextCell },
    startDate: { header: 'start_date', isRequired: true, parseCell: parseDateCell },
    endDate: { header: 'end_date', isRequired: true, parseCell: parseDateCell },
  },
  async saveRow({ transaction, directory }, row) {
    const { previous, current } = await saveCampaign(transaction, row, directory);
    return { id: current.id, previous, current };
  },
};
