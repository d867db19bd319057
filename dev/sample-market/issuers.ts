import { loadBundledCompanies } from '@egx/server/market/bundled-companies';

/** A company that has every field that a filing prints. */
export interface Issuer {
  symbol: string;
  isin: string;
  nameAr: string;
  nameEn: string;
  shortNameAr: string;
  shortNameEn: string;
  sectorAr: string | null;
  sectorEn: string | null;
  currency: string;
}

// These companies are invented. Every loss, suspension, takeover or rumour in the sample happens to one of them.

export const SANABEL: Issuer = {
  symbol: 'SNBL.CA',
  isin: 'EGS99Z11C016',
  nameAr: 'سنابل الدلتا للصناعات الغذائية',
  nameEn: 'Delta Sanabel Food Industries',
  shortNameAr: 'سنابل الدلتا',
  shortNameEn: 'Delta Sanabel',
  sectorAr: 'أغذية ومشروبات وتبغ',
  sectorEn: 'Food, Beverages and Tobacco',
  currency: 'EGP',
};

export const MANARA: Issuer = {
  symbol: 'MNRA.CA',
  isin: 'EGS99Z21C015',
  nameAr: 'بنك المنارة التجاري',
  nameEn: 'Manara Commercial Bank',
  shortNameAr: 'بنك المنارة',
  shortNameEn: 'Manara Bank',
  sectorAr: 'بنوك',
  sectorEn: 'Banks',
  currency: 'EGP',
};

export const LOTUS: Issuer = {
  symbol: 'LOTS.CA',
  isin: 'EGS99Z31C014',
  nameAr: 'لوتس للأدوية والمستحضرات الطبية',
  nameEn: 'Lotus Pharma and Medical Products',
  shortNameAr: 'لوتس للأدوية',
  shortNameEn: 'Lotus Pharma',
  sectorAr: 'رعاية صحية وأدوية',
  sectorEn: 'Health Care & Pharmaceuticals',
  currency: 'EGP',
};

export const MARSA: Issuer = {
  symbol: 'MRSA.CA',
  isin: 'EGS99Z41C013',
  nameAr: 'مرسى للملاحة والخدمات البحرية',
  nameEn: 'Marsa Shipping and Marine Services',
  shortNameAr: 'مرسى للملاحة',
  shortNameEn: 'Marsa Shipping',
  sectorAr: 'خدمات النقل والشحن',
  sectorEn: 'Shipping & Transportation Services',
  currency: 'USD',
};

export const WAHA: Issuer = {
  symbol: 'WAHA.CA',
  isin: 'EGS99Z51C012',
  nameAr: 'أسمنت الواحة',
  nameEn: 'Waha Cement',
  shortNameAr: 'أسمنت الواحة',
  shortNameEn: 'Waha Cement',
  sectorAr: 'مواد البناء',
  sectorEn: 'Building Materials',
  currency: 'EGP',
};

export const MASHRABIYA: Issuer = {
  symbol: 'MSHR.CA',
  isin: 'EGS99Z61C011',
  nameAr: 'مشربية للتطوير العقاري',
  nameEn: 'Mashrabiya Real Estate Development',
  shortNameAr: 'مشربية للتطوير',
  shortNameEn: 'Mashrabiya Development',
  sectorAr: 'عقارات',
  sectorEn: 'Real Estate',
  currency: 'EGP',
};

export const NAWL: Issuer = {
  symbol: 'NAWL.CA',
  isin: 'EGS99Z71C010',
  nameAr: 'النول الذهبي للغزل والنسيج',
  nameEn: 'Golden Loom Spinning and Weaving',
  shortNameAr: 'النول الذهبي',
  shortNameEn: 'Golden Loom',
  sectorAr: 'منسوجات وسلع معمرة',
  sectorEn: 'Textile & Durables',
  currency: 'EGP',
};

export const QANDIL: Issuer = {
  symbol: 'QNDL.CA',
  isin: 'EGS99Z81C019',
  nameAr: 'قنديل الصحراء للطاقة الشمسية',
  nameEn: 'Desert Lantern Solar Energy',
  shortNameAr: 'قنديل الصحراء',
  shortNameEn: 'Desert Lantern',
  sectorAr: 'طاقة وخدمات مساندة',
  sectorEn: 'Energy & Support Services',
  currency: 'EGP',
};

export const NAKHIL: Issuer = {
  symbol: 'NKHL.CA',
  isin: 'EGS99Z91C018',
  nameAr: 'نخيل للتقنية والحلول الرقمية',
  nameEn: 'Nakhil Tech and Digital Solutions',
  shortNameAr: 'نخيل للتقنية',
  shortNameEn: 'Nakhil Tech',
  sectorAr: 'اتصالات وإعلام وتكنولوجيا المعلومات',
  sectorEn: 'IT, Media & Communication Services',
  currency: 'EGP',
};

export const INVENTED_ISSUERS = [SANABEL, MANARA, LOTUS, MARSA, WAHA, MASHRABIYA, NAWL, QANDIL, NAKHIL];

/** The listed companies that trade in pounds and have both names. They only get harmless news. */
export function loadRealIssuers(): (Issuer & { isEgx30: boolean })[] {
  return loadBundledCompanies().flatMap(({ isin, nameAr, nameEn, shortNameAr, shortNameEn, ...company }) =>
    isin && nameAr && nameEn && company.currency === 'EGP'
      ? {
          ...company,
          isin,
          nameAr,
          nameEn,
          shortNameAr: shortNameAr ?? nameAr,
          shortNameEn: shortNameEn ?? nameEn,
        }
      : [],
  );
}
