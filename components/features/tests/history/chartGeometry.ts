import { QUESTION_COUNT } from '@/src/domain/testAttempts';

export const CHART_HEIGHT = 156;

/** The space around the plot, which holds the axis labels. */
export const PLOT_MARGIN = { top: 10, bottom: 26, left: 34 };

/** Keeps the first and last points, and their date labels, inside the plot. */
const POINT_INSET = 22;

const DATE_LABEL_WIDTH = 52;

function getPointSpan(chartWidth: number): number {
  return chartWidth - PLOT_MARGIN.left - 2 * POINT_INSET;
}

export function getScoreY(score: number): number {
  const plotHeight = CHART_HEIGHT - PLOT_MARGIN.top - PLOT_MARGIN.bottom;
  return PLOT_MARGIN.top + plotHeight * (1 - score / QUESTION_COUNT);
}

/** Spaces the points evenly, and centres a single point. */
export function getPointX(index: number, pointCount: number, chartWidth: number): number {
  const fraction = pointCount === 1 ? 0.5 : index / (pointCount - 1);
  return PLOT_MARGIN.left + POINT_INSET + fraction * getPointSpan(chartWidth);
}

/** True for the last point, and for earlier ones at an interval at which labels cannot overlap. */
export function hasDateLabel(index: number, pointCount: number, chartWidth: number): boolean {
  const interval = Math.ceil((DATE_LABEL_WIDTH * (pointCount - 1)) / getPointSpan(chartWidth));
  return (pointCount - 1 - index) % Math.max(1, interval) === 0;
}
