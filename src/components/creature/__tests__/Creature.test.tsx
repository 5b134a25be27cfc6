import { render, screen } from '@testing-library/react-native';

import { Creature } from '../Creature';

const FORMS = [1, 2, 3, 4, 5, 6, 7] as const;

describe.each([true, false])('Creature with isAnimated %s', (isAnimated) => {
  it.each(FORMS)('exposes form %i as an image named by label', (form) => {
    render(<Creature form={form} size={200} isAnimated={isAnimated} label="Your creature" />);

    expect(screen.getByRole('img', { name: 'Your creature' })).toBeOnTheScreen();
  });
});
