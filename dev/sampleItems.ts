import type Ionicons from '@expo/vector-icons/Ionicons';

import { LOCK_ITEM_KINDS, type LockItemKind, type PickedItems } from '../src/domain/records';

export interface SampleItem {
  id: string;
  kind: LockItemKind;
  name: string;
  icon: keyof typeof Ionicons.glyphMap;
  color: string;
  /** Id of the group that contains this app or website. */
  groupId?: string;
}

/** The made-up apps, groups and websites of the fake device. */
export const SAMPLE_ITEMS: readonly SampleItem[] = [
  { id: 'social', kind: 'group', name: 'Social', icon: 'people', color: '#007AFF' },
  {
    id: 'glimpse',
    kind: 'app',
    name: 'Glimpse',
    icon: 'aperture',
    color: '#D6336C',
    groupId: 'social',
  },
  {
    id: 'chirp',
    kind: 'app',
    name: 'Chirp',
    icon: 'chatbubble',
    color: '#1C7ED6',
    groupId: 'social',
  },
  { id: 'loop', kind: 'app', name: 'Loop', icon: 'infinite', color: '#7048E8', groupId: 'social' },
  {
    id: 'feed-site',
    kind: 'website',
    name: 'feed.example',
    icon: 'globe',
    color: '#0C8599',
    groupId: 'social',
  },
  { id: 'games', kind: 'group', name: 'Games', icon: 'game-controller', color: '#E8590C' },
  { id: 'tiles', kind: 'app', name: 'Tiles', icon: 'grid', color: '#2B8A3E', groupId: 'games' },
  { id: 'quest', kind: 'app', name: 'Quest', icon: 'compass', color: '#C92A2A', groupId: 'games' },
  { id: 'news-site', kind: 'website', name: 'news.example', icon: 'newspaper', color: '#495057' },
];

export function findSampleItem(itemId: string): SampleItem | undefined {
  return SAMPLE_ITEMS.find((item) => item.id === itemId);
}

/**
 * Returns the picker's result for `itemIds`. An id that is not in `SAMPLE_ITEMS` is of the kind
 * that it starts with, or else an app.
 */
export function createPickedItems(itemIds: readonly string[]): PickedItems {
  return {
    opaqueTokenData: btoa(JSON.stringify(itemIds)),
    itemKinds: itemIds.map(
      (itemId) =>
        findSampleItem(itemId)?.kind ??
        LOCK_ITEM_KINDS.find((kind) => itemId.startsWith(kind)) ??
        'app',
    ),
  };
}

export function decodeItemIds(token: string): string[] {
  return JSON.parse(atob(token)) as string[];
}
