/** Figures are rounded once, as they are given out. Adding zero turns -0 into 0. */
export const twoDecimals = (figure: number): number => Math.round(figure * 100) / 100 + 0;
