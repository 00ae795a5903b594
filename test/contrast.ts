import axe from "axe-core";

const { Color, getContrast } = axe.commons.color;

/** The WCAG contrast of two colors, as axe computes it. */
export function contrast(a, b) {
  return getContrast(new Color().parseString(a), new Color().parseString(b));
}
