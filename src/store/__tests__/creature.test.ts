import { launchStore } from '../../../test/launchStore';

it('rejects a name of 17 characters and keeps the stored one', async () => {
  const { actions, getData } = await launchStore({ creatureName: 'Pip' });

  await expect(actions.setCreatureName('a'.repeat(17))).rejects.toThrow('at most 16');

  expect(getData().creature.name).toBe('Pip');
});

it('keeps the highest shown form when an earlier evolution finishes last', async () => {
  const { actions, getData } = await launchStore({ light: 200 });

  await actions.markEvolutionShown(2);

  expect(getData().creature.lastShownForm).toBe(3);
});

it('keeps the highest shown constellation count', async () => {
  const { actions, getData } = await launchStore({ light: 900 });

  await actions.markConstellationsShown(1);

  expect(getData().creature.shownConstellationCount).toBe(2);
});
