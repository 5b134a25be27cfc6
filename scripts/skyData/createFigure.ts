import type { Figure } from '../../src/domain/sky/constellations';
import { createProjection, type SkyPosition } from './projection';

export interface CatalogStar {
  position: SkyPosition;
  magnitude: number;
}

type Segment = [CatalogStar, CatalogStar];

/** The length of a figure's longer side. */
const GRID_SIZE = 1_000;

/** Depth first from the brightest loose end, so that each new star extends a lit line. */
function orderStars(segments: Segment[]): CatalogStar[] {
  const listNeighbors = (star: CatalogStar) =>
    segments
      .filter((segment) => segment.includes(star))
      .flatMap((segment) => segment.filter((other) => other !== star));
  const orderedStars = new Set<CatalogStar>();

  function visitStar(star: CatalogStar): void {
    if (orderedStars.has(star)) return;
    orderedStars.add(star);
    listNeighbors(star).forEach(visitStar);
  }

  const starsByBrightness = segments.flat().sort((left, right) => left.magnitude - right.magnitude);
  const looseEnds = starsByBrightness.filter((star) => new Set(listNeighbors(star)).size === 1);
  [...looseEnds, ...starsByBrightness].forEach(visitStar);
  return [...orderedStars];
}

/** A star that several `polylines` share must be the same object in each. */
export function createFigure(polylines: CatalogStar[][]): Figure {
  const segments = polylines.flatMap((polyline) =>
    polyline.flatMap((star, index): Segment[] => {
      const nextStar = polyline[index + 1];
      return nextStar ? [[star, nextStar]] : [];
    }),
  );
  const stars = orderStars(segments);
  const projectPosition = createProjection(stars.map((star) => star.position));
  const points = stars.map((star) => ({ ...star, ...projectPosition(star.position) }));

  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const width = Math.max(...points.map(({ x }) => x)) - left;
  const height = Math.max(...points.map(({ y }) => y)) - top;
  const toGrid = (length: number) => Math.round((length * GRID_SIZE) / Math.max(width, height));

  const lines = segments.map((segment): [number, number] => {
    const indexes = segment.map((star) => stars.indexOf(star));
    return [Math.min(...indexes), Math.max(...indexes)];
  });
  return {
    width: toGrid(width),
    height: toGrid(height),
    stars: points.map(({ x, y, magnitude }) => [
      toGrid(x - left),
      toGrid(y - top),
      Math.round(magnitude),
    ]),
    // The source retraces a few segments.
    lines: [...new Map(lines.map((line) => [line.join(), line])).values()],
  };
}
