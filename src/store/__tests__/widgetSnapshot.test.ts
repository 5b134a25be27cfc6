import { launchStore } from '../../../test/launchStore';
import { getTranslator } from '../../i18n/translator';
import { createWidgetSnapshot } from '../sync/widgetSnapshot';

function describeWidget(creature, language = 'en') {
  const translator = getTranslator(language, { languageTags: [], uses24HourClock: false });
  return createWidgetSnapshot({ name: null, light: 1_962, form: 5, ...creature }, translator);
}

it.each([
  [{ name: 'Pip' }, 'en', 'Pip · 538 to Nova'],
  [{ name: 'Pip' }, 'es', 'Pip · 538 para Nova'],
  [{ name: '%{minutes}' }, 'en', '%{minutes} · 538 to Nova'],
  [{ light: 0, form: 1 }, 'en', 'Egg · 50 to hatch'],
  [{ light: 5_000, form: 7 }, 'en', 'Pure Light · Full of light'],
])('describes %j in %s', (creature, language, expected) => {
  expect(describeWidget(creature, language).caption).toBe(expected);
});

it('sends new progress after a claim', async () => {
  const { actions, device } = await launchStore({ todayStepCount: 2_400 });

  await actions.claimSteps();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.screenTime.store.getState().snapshot.widget.progress).toBe(10 / 50);
});
