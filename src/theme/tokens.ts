export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, card: 12, sheet: 16, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  icon: 22,
  smallIcon: 16,
  sheetRow: 50,
  floatingButton: 56,
  cardGap: 10,
  maxContentWidth: 680,
} as const;

export const typography = {
  display: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  headline: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  screenTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  row: { fontSize: 15, lineHeight: 20 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  help: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export const FLOATING_SHADOW = '0 2px 10px #00000038';

export const MOTION_DURATION_MS = 180;
