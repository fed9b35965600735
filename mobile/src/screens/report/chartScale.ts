export const CHART_HEIGHT = 172;

/** The tooltip goes above the plot, and the labels to its left and below it. */
export const PLOT_LEFT = 28;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
const PLOT_TOP = 40;
const RIGHT_MARGIN = 4;

/** Converts between data and points in the chart. */
export interface ChartScale {
  dayWidth: number;
  /** The centre of a day's column. */
  getX(dayIndex: number): number;
  getY(value: number): number;
}

export function createChartScale(width: number, dayCount: number, maxValue: number): ChartScale {
  const dayWidth = (width - PLOT_LEFT - RIGHT_MARGIN) / dayCount;
  return {
    dayWidth,
    getX: (dayIndex) => PLOT_LEFT + (dayIndex + 0.5) * dayWidth,
    getY: (value) => PLOT_BOTTOM - (value / maxValue) * (PLOT_BOTTOM - PLOT_TOP),
  };
}
