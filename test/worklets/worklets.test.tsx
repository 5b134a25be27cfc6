import { render, screen } from '@testing-library/react-native';

import { FRESH_INSTALL } from '../../dev/deviceSetup';
import { withVisibility } from '../../src/components/creature/__tests__/animationHelpers';
import { Creature } from '../../src/components/creature/Creature';
import { ResetCreature } from '../../src/components/creature/ResetCreature';
import { AnimatedFigure } from '../../src/components/sky/AnimatedFigure';
import { ShootingStar } from '../../src/components/sky/ShootingStar';
import { RESET_MOVES, STANCES } from '../../src/domain/dailyReset/resetMoves';
import { CREATURE_FORMS } from '../../src/domain/records';
import { pressButton, renderApp, runTimers } from '../renderApp';
import { visitEveryScreen } from '../visitEveryScreen';
import { findDeclaredWorklets } from './findDeclaredWorklets';

// Under Jest and in a browser, Reanimated calls the original function, which can reach any module.
jest.mock('react-native-reanimated', () => {
  const { createUiRuntime, isAppWorklet } = jest.requireActual('./uiRuntime');
  const reanimated = jest.requireActual('react-native-reanimated');
  const uiRuntime = createUiRuntime(new Set(Object.values(reanimated)));
  const copyArgument = (value) => (isAppWorklet(value) ? uiRuntime.copyWorklet(value) : value);
  const hooks = Object.keys(reanimated)
    .filter((name) => name.startsWith('use'))
    .map((name) => [name, (...args) => reanimated[name](...args.map(copyArgument))]);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(hooks), uiRuntime };
});

const { uiRuntime } = jest.requireMock('react-native-reanimated');

async function playAnimation(element) {
  render(withVisibility(true, element));
  await runTimers(200);
  screen.unmount();
}

async function visitHomeAtNight() {
  await renderApp({ startTime: '2027-01-09T23:30:00Z' });
  screen.unmount();
}

async function visitLoadingPlans() {
  const { device } = await renderApp();
  device.nativeCalls.store.setState({ faults: { 'billing.getPlans': 'hang' } });
  await pressButton('Settings');
  await pressButton(/^Lumova Pro/);
  screen.unmount();
}

it('runs every UI worklet from its serialized source', async () => {
  for (const form of CREATURE_FORMS) await playAnimation(<Creature form={form} size={200} />);
  for (const move of RESET_MOVES) {
    for (const stance of STANCES) {
      await playAnimation(
        <ResetCreature form={7} move={move} stance={stance} size={200} isPlaying />,
      );
    }
  }
  await playAnimation(
    <AnimatedFigure
      id="Cas"
      litStarCount={5}
      newStarCount={5}
      isTwinkling
      width={200}
      height={200}
    />,
  );
  await playAnimation(<ShootingStar distance={200} />);
  await visitHomeAtNight();
  await visitLoadingPlans();
  await visitEveryScreen(await renderApp(FRESH_INSTALL), () => {});

  const declaredWorklets = findDeclaredWorklets(['components', 'domain', 'hooks', 'screens']);
  const filesWithUnusedWorklets = declaredWorklets
    .filter(({ hash }) => !uiRuntime.executedHashes.has(hash))
    .map(({ file }) => file);
  expect(declaredWorklets).not.toHaveLength(0);
  expect(filesWithUnusedWorklets).toEqual([]);
});
