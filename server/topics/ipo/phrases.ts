export const IPO_PHRASES = {
  publicOffering: ['طرح عام|أولي|أسهم', 'نشرة الطرح', 'IPO|public-offering'],
  listing: [
    'قيد مؤقت|مؤقتا|أسهم-شركة|أسهم-بنك',
    'قيدا مؤقتا',
    'طلب قيد',
    'new-listing|temporary-listing|listing-request',
    'listing|list of| the| company-s| shares',
  ],
  tradingStart: [
    'بدء التداول|التعامل على أسهم',
    'بدء تداول',
    'start|commencement of| trading on|in',
    'trading commencement',
  ],
  floated: ['طرح|تطرح|يطرح', 'float|floats|offering'],
};
