const MARGIN_MM = 14;

/** A4 in points. */
export const PAPER = { width: 595, height: 842 };
export const MARGIN_POINTS = Math.round((MARGIN_MM / 25.4) * 72);
export const CSS_PAGE_MARGIN = `${MARGIN_MM}mm`;
