export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 12, md: 16, card: 24, hero: 40, pill: 999 };

/** `saddleTarget` is for controls that are used in gloves while riding. */
export const sizes = { target: 44, button: 56, saddleTarget: 64, tabBar: 56 };

export const shadows = {
  card: '0 4px 8px rgba(0, 0, 0, 0.05)',
  accentGlow: '0 4px 14px rgba(39, 77, 211, 0.4)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.25)',
};

const numeric = { fontWeight: '800', fontVariant: ['tabular-nums'] };

export const typography = {
  timer: { ...numeric, fontSize: 88, lineHeight: 96, letterSpacing: -3 },
  posterNumber: { ...numeric, fontSize: 64, lineHeight: 68, letterSpacing: -2 },
  heroNumber: { ...numeric, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  cardNumber: { ...numeric, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  rowNumber: { ...numeric, fontSize: 17, lineHeight: 22 },
  display: { fontSize: 44, lineHeight: 50, fontWeight: '900', letterSpacing: -1.5 },
  pageTitle: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 31, fontWeight: '800', letterSpacing: -0.5 },
  sectionTitle: {
    fontSize: 30,
    lineHeight: 38,
    fontWeight: '900',
    letterSpacing: -1,
    textTransform: 'uppercase',
  },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  lead: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
