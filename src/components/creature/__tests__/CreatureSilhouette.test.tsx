import { render, screen } from '@testing-library/react-native';

import { CREATURE_FORMS } from '../../../domain/records';
import { CreatureSilhouette } from '../CreatureSilhouette';

it.each(CREATURE_FORMS)('exposes form %i as an image named by label', (form) => {
  render(<CreatureSilhouette form={form} size={44} color="white" label="Not reached yet" />);

  expect(screen.getByRole('img', { name: 'Not reached yet' })).toBeOnTheScreen();
});

it('applies the alpha of color to the whole shape, not to each part', () => {
  render(<CreatureSilhouette form={6} size={44} color="rgba(255, 128, 0, 0.2)" />);

  const translucentView = screen.root.find((node) => node.props.style?.opacity === 0.2);
  expect(translucentView.findAllByProps({ fill: 'rgb(255, 128, 0)' })).toHaveLength(1);
});
