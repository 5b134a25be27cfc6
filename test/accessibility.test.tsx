import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL } from '../dev/deviceSetup';
import { LARGEST_FONT_SCALE } from '../dev/phone/phoneModels';
import { renderApp, setFontScale } from './renderApp';
import { visitEveryScreen } from './visitEveryScreen';

const CONTROL_ROLES = /button|link|radio|switch|progressbar/;

it.each([
  ['the default', 1],
  ['the largest', LARGEST_FONT_SCALE],
])('names every control for VoiceOver at %s text size', async (_, fontScale) => {
  setFontScale(fontScale);

  await visitEveryScreen(await renderApp(FRESH_INSTALL), () => {
    const controlCount = screen.queryAllByRole(CONTROL_ROLES).length;
    expect(screen.queryAllByRole(CONTROL_ROLES, { name: /\w/ })).toHaveLength(controlCount);
  });
});
