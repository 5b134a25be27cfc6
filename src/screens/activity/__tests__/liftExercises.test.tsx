import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, runTimers } from '../../../../test/renderApp';
import { openWorkout } from '../../../../test/workoutSteps';
import { getRowLabels } from '../ledger/__tests__/getRowLabels';

describe.each([
  ['armRaise', 'Arm raises', '5 arm raises, +1 min, 10:00 AM'],
  ['jumpingJack', 'Jumping jacks', '5 jumping jacks, +1 min, 10:00 AM'],
] as const)('after 5 reps of %s', (exercise, name, expectedRowLabel) => {
  beforeEach(async () => {
    const { device } = await openWorkout();
    await pressControl('radio', name);
    await pressButton('Start');
    await runTimers(device.camera.queueReps({ exercise, style: 'full', repCount: 5 }));
    await pressButton('Finish');
    await pressButton('Done');
    await pressButton('Activity');
  });

  it('shows their total', () => {
    expect(screen.getByLabelText(`${name}: 5`)).toBeOnTheScreen();
  });

  it('lists them in History', async () => {
    await pressButton('History');

    expect(getRowLabels()).toEqual([expectedRowLabel]);
  });
});
