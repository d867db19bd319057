/** The brand colour on a light background. The system also uses it, for notifications and the device calendar. */
export const BRAND_COLOR = '#0B5D55';
