import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';
import { selectTranslator } from '../selectors';

function getLanguage(store) {
  return selectTranslator(store.getState()).language;
}

describe('the system setting', () => {
  it.each([
    [['es-MX'], 'es'],
    [['fr', 'es'], 'es'],
    [['en-GB', 'es'], 'en'],
    [['fr'], 'en'],
  ])('resolves %j to %s', async (languageTags, expectedLanguage) => {
    const { store } = await launchStore({ languageTags });

    expect(getLanguage(store)).toBe(expectedLanguage);
  });

  it("follows a change of the phone's language", async () => {
    const { actions, device, store } = await launchStore();
    device.operatingSystem.store.setState({ languageTags: ['es-ES'] });

    await actions.refreshApp();

    expect(getLanguage(store)).toBe('es');
  });
});

describe('a change to Spanish on an English phone', () => {
  async function launchAndChooseSpanish() {
    const app = await launchStore({ balanceMinutes: 7.75 });
    await app.actions.setReminderEnabled(true);
    await app.actions.setLanguage('es');
    return app;
  }

  it('updates date formats', async () => {
    const { store } = await launchAndChooseSpanish();

    const { formatDate } = selectTranslator(store.getState());
    expect(formatDate(new Date('2027-01-09'), { dateStyle: 'long' })).toBe('9 de enero de 2027');
  });

  it('updates the Shield', async () => {
    const { device } = await launchAndChooseSpanish();

    expect(device.screenTime.getShieldContent().title).toBe('Tienes 7,75 min');
  });

  it('updates the scheduled reminder', async () => {
    const { device } = await launchAndChooseSpanish();

    expect(device.notifications.store.getState().reminder.title).toBe('Es hora de tu Pausa diaria');
  });

  it('updates the text of the ending notice', async () => {
    const { device } = await launchAndChooseSpanish();

    const { texts } = device.screenTime.store.getState().snapshot;
    expect(texts.endingNoticeTitle).toBe('Queda un minuto');
  });

  it('persists across a restart', async () => {
    const { device, killApp } = await launchAndChooseSpanish();
    killApp();

    const { store } = await launchStoreOnDevice(device);

    expect(getLanguage(store)).toBe('es');
  });
});
