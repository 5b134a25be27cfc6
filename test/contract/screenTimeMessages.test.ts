import * as v from 'valibot';

import { screenTimeModule } from '../../modules/screen-time/src';
import { clockReadingSchema } from '../../src/domain/lock/clockReading';
import { LOCK_ITEM_KINDS } from '../../src/domain/records';
import { deviceScreenTime } from '../../src/services/device/screenTime';
import messages from '../fixtures/screen-time/messages.json';
import { PICKER_TEXTS, SNAPSHOT } from '../screenTime/messages';
import { AUTHORIZATION_REFUSALS, AUTHORIZATION_STATUSES } from './typedFixtures';

jest.mock('expo', () => ({
  requireNativeView: jest.fn(),
  requireNativeModule: () => ({
    presentPicker: jest.fn(),
    readClock: jest.fn(),
    reconcileLock: jest.fn(),
    requestAuthorization: jest.fn(),
    setShieldSnapshot: jest.fn(),
    unlock: jest.fn(),
  }),
}));

describe('the messages that MessageTests.swift reads', () => {
  it('list every AuthorizationStatus', () => {
    expect(messages.authorizationStatuses).toEqual(AUTHORIZATION_STATUSES);
  });

  it('list every AuthorizationRefusal', () => {
    const reasons = messages.authorizationResults.flatMap(({ reason }) => reason ?? []);

    expect(reasons).toEqual(AUTHORIZATION_REFUSALS);
  });

  it('list every LockItemKind', () => {
    expect(messages.itemKinds).toEqual(LOCK_ITEM_KINDS);
  });
});

describe('deviceScreenTime', () => {
  const nativeModule = jest.mocked(screenTimeModule);

  it('sends the deadline in whole epoch seconds', async () => {
    await deviceScreenTime.unlock(new Date(1_300_900), 5);

    expect(nativeModule.unlock).toHaveBeenCalledWith(1300, 5);
  });

  it('sends the snapshot as JSON', async () => {
    await deviceScreenTime.setShieldSnapshot(SNAPSHOT);

    expect(nativeModule.setShieldSnapshot).toHaveBeenCalledWith(JSON.stringify(messages.snapshot));
  });

  it('parses the authorization result', async () => {
    const [expected] = messages.authorizationResults;
    nativeModule.requestAuthorization.mockResolvedValue(JSON.stringify(expected));

    expect(await deviceScreenTime.requestAuthorization()).toEqual(expected);
  });

  it('parses the journal', async () => {
    nativeModule.reconcileLock.mockResolvedValue('{"events":[],"hasSnapshot":true}');

    expect(await deviceScreenTime.reconcileLock()).toEqual({ events: [], hasSnapshot: true });
  });

  it('parses a clock reading that can be stored', async () => {
    nativeModule.readClock.mockResolvedValue(JSON.stringify(messages.clockReading));

    expect(v.parse(clockReadingSchema, await deviceScreenTime.readClock())).toEqual(
      messages.clockReading,
    );
  });

  it('parses the picked items', async () => {
    nativeModule.presentPicker.mockResolvedValue(JSON.stringify(messages.emptyPickedItems));

    expect(await deviceScreenTime.presentPicker(null, PICKER_TEXTS)).toEqual(
      messages.emptyPickedItems,
    );
  });

  it('resolves to null when the picker is cancelled', async () => {
    nativeModule.presentPicker.mockResolvedValue(null);

    expect(await deviceScreenTime.presentPicker(null, PICKER_TEXTS)).toBeNull();
  });
});
