import { getUnixTime } from 'date-fns/getUnixTime';

import { screenTimeModule } from '../../../modules/screen-time/src';
import type { ScreenTime } from '../screenTime';

export const deviceScreenTime: ScreenTime = {
  getAuthorizationStatus: () => screenTimeModule.getAuthorizationStatus(),
  requestAuthorization: async () => JSON.parse(await screenTimeModule.requestAuthorization()),
  async presentPicker(token, texts) {
    const pickedItemsJson = await screenTimeModule.presentPicker(token, JSON.stringify(texts));
    return pickedItemsJson === null ? null : JSON.parse(pickedItemsJson);
  },
  applyLock: (token, itemIndexes) => screenTimeModule.applyLock(token, itemIndexes),
  unlock: (endsAt, minutes) => screenTimeModule.unlock(getUnixTime(endsAt), minutes),
  relock: () => screenTimeModule.relock(),
  shortenWindow: (endsAt) => screenTimeModule.shortenWindow(getUnixTime(endsAt)),
  readClock: async () => JSON.parse(await screenTimeModule.readClock()),
  containsItems: (token, otherToken) => screenTimeModule.containsItems(token, otherToken),
  reconcileLock: async () => JSON.parse(await screenTimeModule.reconcileLock()),
  setShieldSnapshot: (snapshot) => screenTimeModule.setShieldSnapshot(JSON.stringify(snapshot)),
  consumeRouteRequest: () => screenTimeModule.consumeRouteRequest(),
};
