import { PICKER_TEXTS } from '../../../test/screenTime/messages';
import { createFakeClock, type FakeClock } from '../../clock.fake';
import { createPickedItems, SAMPLE_ITEMS } from '../../sampleItems';
import { createSimulatedScreenTime, type SimulatedScreenTime } from '../simulatedScreenTime';

const SOCIAL_TOKEN = createPickedItems(['social']).opaqueTokenData;

describe('the simulated Screen Time', () => {
  let clock: FakeClock;
  let screenTime: SimulatedScreenTime;

  beforeEach(async () => {
    clock = createFakeClock(new Date(0));
    screenTime = createSimulatedScreenTime(clock);
    await screenTime.requestAuthorization();
    await screenTime.applyLock(SOCIAL_TOKEN, [0]);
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
    expect(await screenTime.requestAuthorization()).toEqual({ status: 'approved' });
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
    const restored = createSimulatedScreenTime(clock);
    restored.store.setState(JSON.parse(JSON.stringify(screenTime.store.getState())));

    clock.advanceTime(300_000);

    expect(restored.isShielded('glimpse')).toBe(true);
  });
});
