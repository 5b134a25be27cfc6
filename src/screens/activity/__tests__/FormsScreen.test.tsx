import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/renderApp';
import { CreatureSilhouette } from '../../../components/creature/CreatureSilhouette';
import { renderActivity } from './activityHelpers';

async function renderFormTiles() {
  await renderActivity({ light: 742 });
  await pressButton('Forms: 4 of 7');
  return screen.getAllByLabelText(/ light, /);
}

it('lists each form with its light and its status', async () => {
  const tiles = await renderFormTiles();

  expect(tiles.map((tile) => tile.props['aria-label'])).toEqual([
    'Egg, 0 light, Reached',
    'Spark, 50 light, Reached',
    'Ember, 200 light, Reached',
    'Flare, 500 light, Current form',
    'Aurora, 1,000 light, Still to come',
    'Nova, 2,500 light, Still to come',
    'Pure Light, 5,000 light, Still to come',
  ]);
});

it('draws only the forms not yet reached as silhouettes', async () => {
  const tiles = await renderFormTiles();

  const silhouettes = tiles.flatMap((tile) => tile.findAllByType(CreatureSilhouette));

  expect(silhouettes.map((silhouette) => silhouette.props.form)).toEqual([5, 6, 7]);
});

it('shows the light that remains until the next form', async () => {
  await renderFormTiles();

  expect(screen.getByText('258 to Aurora')).toBeOnTheScreen();
});
