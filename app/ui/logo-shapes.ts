/** The logo on a 100 by 100 grid: lines of text stacked as a pyramid, under the one item that matters. */
export const LOGO = {
  backgroundColor: '#0B5D55',
  textColor: '#F5F4EF',
  cornerStrokeWidth: 4,
  shapes: [
    { path: 'M50 23 59 38H41Z', color: '#F2B33D' },
    { path: 'M35.6 47H64.4L69.2 55H30.8Z', color: '#F5F4EF' },
    { path: 'M25.4 64H74.6L79.4 72H20.6Z', color: '#F5F4EF' },
  ],
} as const;
