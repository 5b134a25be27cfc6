import { createProjection } from '../projection';

function projectAll(positions) {
  return positions.map(createProjection(positions));
}

function listSideDegrees(points) {
  return points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return (Math.hypot(next.x - point.x, next.y - point.y) * 180) / Math.PI;
  });
}

it('puts north up and east to the left', () => {
  const [southwest, northeast] = projectAll([
    [80, 10],
    [90, 20],
  ]);

  expect([northeast.x < southwest.x, northeast.y < southwest.y]).toEqual([true, true]);
});

it.each([
  ['0h', [-5, 5]],
  ['12h', [175, -175]],
])('keeps a square across %s', (_, [west, east]) => {
  const points = projectAll([
    [west, -5],
    [east, -5],
    [east, 5],
    [west, 5],
  ]);

  expect(listSideDegrees(points)).toEqual(Array(4).fill(expect.closeTo(10, 1)));
});

it('keeps an equilateral triangle around the pole', () => {
  const points = projectAll([0, 120, -120].map((rightAscension) => [rightAscension, 85]));

  expect(listSideDegrees(points)).toEqual(Array(3).fill(expect.closeTo(5 * Math.sqrt(3), 1)));
});
