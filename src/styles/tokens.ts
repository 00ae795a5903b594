export const SPACE = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = {
  badge: 6,
  control: 10,
  group: 12,
  column: 16,
  sheet: 20,
  round: 999,
} as const;

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
} as const;

export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  lead: { fontSize: 15, lineHeight: 20 },
  input: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 17, lineHeight: 24 },
  headline: { fontSize: 20, lineHeight: 26 },
  figure: { fontSize: 32, lineHeight: 38 },
} as const;

export const TOUCH_TARGET = 44;
export const READING_WIDTH = 720;

export const BREAKPOINTS = { narrow: 0, wide: 768 } as const;
