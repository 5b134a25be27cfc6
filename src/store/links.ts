import type { RouteRequest } from './appState';

const LINK_PATTERN = /^lumova:\/\/\/?([\w-]+)\/?(?:[?#].*)?$/;

const ROUTE_REQUESTS = new Map<string | undefined, RouteRequest>([
  ['home', 'home'],
  ['workout', 'workout'],
  ['spend', 'spend'],
  ['daily-reset', 'dailyReset'],
]);

/** Returns null for an unknown link. Parameters are ignored, because a link only opens a screen. */
export function parseLink(url: string): RouteRequest | null {
  return ROUTE_REQUESTS.get(LINK_PATTERN.exec(url.toLowerCase())?.[1]) ?? null;
}
