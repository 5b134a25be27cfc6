import type { ConstellationId } from '../../domain/sky/constellations';
import { FIGURES } from '../../domain/sky/figures.generated';

export interface Size {
  width: number;
  height: number;
}

export interface StarLayout {
  x: number;
  y: number;
  radius: number;
}

export interface LineLayout {
  start: StarLayout;
  end: StarLayout;
  /** The index of `end`. The line lights with that star. */
  endIndex: number;
}

/** A figure in points, centered in its frame. */
export interface FigureLayout extends Size {
  stars: StarLayout[];
  lines: LineLayout[];
  lineWidth: number;
}

/** The space around a figure for its stars' glow, as a part of the frame's shorter side. */
const MARGIN_RATIO = 0.09;

/** Returns the points per grid unit at which the figure fills `frame` without distortion. */
export function calculateFigureScale(id: ConstellationId, frame: Size): number {
  const margins = 2 * MARGIN_RATIO * Math.min(frame.width, frame.height);
  const { width, height } = FIGURES[id];
  return Math.min((frame.width - margins) / width, (frame.height - margins) / height);
}

export function createFigureLayout(id: ConstellationId, frame: Size): FigureLayout {
  const figure = FIGURES[id];
  const scale = calculateFigureScale(id, frame);
  const left = (frame.width - figure.width * scale) / 2;
  const top = (frame.height - figure.height * scale) / 2;
  // Stars grow more slowly than the figure, and are smaller where there are many.
  const figureLength = Math.max(figure.width, figure.height) * scale;
  const baseRadius = (1.2 + 0.35 * Math.sqrt(figureLength)) / figure.stars.length ** 0.25;

  const stars = figure.stars.map(([x, y, magnitude]) => ({
    x: left + x * scale,
    y: top + y * scale,
    radius: baseRadius * (1.4 - 0.14 * magnitude),
  }));
  const lines = figure.lines.flatMap(([startIndex, endIndex]) => {
    const [start, end] = [stars[startIndex], stars[endIndex]];
    return start && end ? [{ start, end, endIndex }] : [];
  });
  return { ...frame, stars, lines, lineWidth: Math.max(1, baseRadius * 0.3) };
}

export function createLinesPath(lines: LineLayout[]): string {
  return lines.map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`).join('');
}

/** One path for all `stars`, so that a figure has the same few native nodes at any star count. */
export function createStarsPath(stars: StarLayout[], radiusRatio = 1): string {
  return stars
    .map(({ x, y, radius }) => {
      const arc = `A${radius * radiusRatio} ${radius * radiusRatio} 0 1 0`;
      const [left, right] = [x - radius * radiusRatio, x + radius * radiusRatio];
      return `M${left} ${y}${arc} ${right} ${y}${arc} ${left} ${y}Z`;
    })
    .join('');
}

/** The style of a square view centered on `star`. */
export function createCenteredFrame({ x, y }: StarLayout, radius: number) {
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  } as const;
}
