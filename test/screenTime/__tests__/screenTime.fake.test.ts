import { createFakeClock, type FakeClock } from '../../../dev/clock.fake';
import { createPickedItems, SAMPLE_ITEMS } from '../../../dev/sampleItems';
import { createFakeScreenTime, type FakeScreenTime } from '../../screenTime.fake';
import { PICKER_TEXTS } from '../messages';

const SOCIAL_TOKEN = createPickedItems(['social']).opaqueTokenData;

describe('the Screen Time fake', () => {
  let clock: FakeClock;
  let screenTime: FakeScreenTime;

  beforeEach(async () => {
    clock = createFakeClock(new Date(0));
    screenTime = createFakeScreenTime(clock);
    await screenTime.requestAuthorization();
    await screenTime.applyLock(SOCIAL_TOKEN, [0]);
  });

  it('records each call', () => {
    expect(screenTime.calls).toEqual([
      { name: 'requestAuthorization', args: [] },
      { name: 'applyLock', args: [SOCIAL_TOKEN, [0]] },
    ]);
  });

  it('shields the apps and websites of a group', () => {
    const shieldedIds = SAMPLE_ITEMS.map((item) => item.id).filter(screenTime.isShielded);

    expect(shieldedIds).toEqual(['social', 'glimpse', 'chirp', 'loop', 'feed-site']);
  });

  it('keeps saved items first in the result of the picker', async () => {
    const result = screenTime.presentPicker(SOCIAL_TOKEN, PICKER_TEXTS);

    screenTime.completePicker(['tiles', 'social']);

    expect(await result).toEqual(createPickedItems(['social', 'tiles']));
  });

  it('reports notDetermined after a restart and approves without a prompt', async () => {
    screenTime.restartProcess();

    expect(await screenTime.getAuthorizationStatus()).toBe('notDetermined');
    expect(await screenTime.requestAuthorization()).toEqual({
      status: 'approved',
      wasPrompted: false,
    });
  });

  it('invalidates a token on revocation until its items are picked again', async () => {
    screenTime.revokeAuthorization();
    await screenTime.requestAuthorization();
    await screenTime.applyLock(SOCIAL_TOKEN, [0]);
    expect(screenTime.isShielded('glimpse')).toBe(false);

    screenTime.setNextPickerResult(['social']);
    await screenTime.presentPicker(null, PICKER_TEXTS);
    await screenTime.applyLock(SOCIAL_TOKEN, [0]);
    expect(screenTime.isShielded('glimpse')).toBe(true);
  });

  it('relocks a window that was restored from JSON', async () => {
    await screenTime.unlock(new Date(300_000), 5);
    const restored = createFakeScreenTime(clock);
    restored.store.setState(JSON.parse(JSON.stringify(screenTime.store.getState())));

    clock.advanceTime(300_000);

    expect(restored.isShielded('glimpse')).toBe(true);
  });
});
