const light = {
  canvas: "#FFFFFF",
  lane: "#F3F5F4",
  card: "#FFFFFF",
  sheet: "#FFFFFF",
  liftedWash: "rgba(255, 255, 255, 0)",
  liftedRim: "#E1E5E3",
  line: "#E1E5E3",
  edge: "#858E8A",
  ink: "#1A1E1C",
  soft: "#5F6864",
  brand: "#1E7050",
  onBrand: "#FFFFFF",
  tint: "#E3F1EA",
  danger: "#B03A30",
  todo: "#2563C9",
  underway: "#BF7A00",
  high: "#9A6200",
  maximum: "#B94A0C",
  critical: "#C02B25",
  toast: "#1F2422",
  onToast: "#F4F6F5",
  toastAction: "#86D3AC",
  hover: "rgba(26, 30, 28, 0.06)",
  scrim: "rgba(0, 0, 0, 0.45)",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  canvas: "#141716",
  lane: "#1C201E",
  card: "#262B29",
  sheet: "#1C201E",
  liftedWash: "rgba(255, 255, 255, 0.05)",
  liftedRim: "#76807B",
  line: "#353C39",
  edge: "#76807B",
  ink: "#F4F6F5",
  soft: "#A5ADA9",
  brand: "#86D3AC",
  onBrand: "#0E2419",
  tint: "#1F342A",
  danger: "#F2938A",
  todo: "#85B2F7",
  underway: "#E8B95A",
  high: "#E8B95A",
  maximum: "#F5A06A",
  critical: "#F98F86",
  toast: "#F4F6F5",
  onToast: "#1A1E1C",
  toastAction: "#1E7050",
  hover: "rgba(244, 246, 245, 0.06)",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const THEMES = { light: { colors: light }, dark: { colors: dark } };
export type Scheme = keyof typeof THEMES;

export const FLOATING_SHADOW = "0px 4px 14px rgba(0, 0, 0, 0.2)";
export const LIFTED_SHADOW = "0px 12px 28px rgba(0, 0, 0, 0.28)";
