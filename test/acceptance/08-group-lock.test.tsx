import { pickItems } from '../lockSteps';
import { pressButton, renderApp } from '../renderApp';

async function lockSocialGroupOnFreeTier() {
  const { device } = await renderApp({ lockedItemIds: [], plan: null });
  await pressButton('Choose apps');
  await pickItems(device, ['social']);
  return device.screenTime;
}

it('shields every app in the group', async () => {
  const appIds = ['glimpse', 'chirp', 'loop'];

  const { isShielded } = await lockSocialGroupOnFreeTier();

  expect(appIds.filter(isShielded)).toEqual(appIds);
});

it('shields the websites in the group', async () => {
  const { isShielded } = await lockSocialGroupOnFreeTier();

  expect(isShielded('feed-site')).toBe(true);
});

it('shields nothing outside the group', async () => {
  const { isShielded } = await lockSocialGroupOnFreeTier();

  expect(['tiles', 'quest', 'news-site'].filter(isShielded)).toEqual([]);
});
