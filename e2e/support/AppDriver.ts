import type { Page } from '@playwright/test';

import type { DeviceSetup } from '../../dev/deviceSetup';
import type { PhoneModelName } from '../../dev/phone/phoneModels';
import type { AppProcess, Simulator } from '../../dev/simulator';
import { getTranslator, type TextKey, type TextParameters } from '../../src/i18n/translator';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/theme/tapTiming';

declare const simulator: Simulator;

export interface PhoneOptions {
  languageTag: string;
  phoneModelName: PhoneModelName;
  fontScale: number;
}

const START_TIME = '2027-01-09T09:41:00Z';
const EVOLUTION_DURATION_MS = 3_000;

/** Drives the dev entry point: the app inside the phone frame, and the control panel beside it. */
export class AppDriver {
  /** The message of an error that the test causes on purpose. */
  expectedErrorText: string | null = null;

  constructor(
    readonly page: Page,
    readonly options: PhoneOptions,
  ) {}

  get phone() {
    return this.page.getByTestId('phone');
  }

  async loadSetup(overrides: Partial<DeviceSetup> = {}) {
    const { languageTag, ...phoneState } = this.options;
    await this.phone.waitFor();
    await this.page.evaluate((state) => simulator.state.setState(state), phoneState);
    await this.page.evaluate((setup) => simulator.loadSetup(setup), {
      startTime: START_TIME,
      languageTags: [languageTag],
      ...overrides,
    });
  }

  /** Runs `script` in the page, so it cannot use variables of the test other than `argument`. */
  async runScript<Result, Argument>(
    script: (appProcess: AppProcess, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const appProcess = await this.page.evaluateHandle(() => simulator.getProcess());
    return appProcess.evaluate(script, argument);
  }

  /** Returns the app's text for `key` in the phone's language. */
  getText(key: TextKey, parameters?: TextParameters) {
    const deviceLocale = { languageTags: [this.options.languageTag], uses24HourClock: false };
    return getTranslator('system', deviceLocale).getText(key, parameters);
  }

  findText(text: string | RegExp) {
    return this.phone.getByText(text, { exact: true }).filter({ visible: true });
  }

  findButton(name: string | RegExp) {
    return this.phone.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.findButton(name).click();
    await this.waitForTapInterval();
  }

  /** Waits until a further tap is a deliberate one. */
  async waitForTapInterval() {
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  async pressLocalizedButton(key: TextKey, parameters?: TextParameters) {
    await this.pressButton(this.getText(key, parameters));
  }

  async pressPanelButton(rowLabel: string, name: string) {
    const row = this.page
      .getByTestId('control-panel')
      .getByRole('group', { name: rowLabel, exact: true });
    await row.getByRole('button', { name, exact: true }).click();
  }

  async waitForEvolution() {
    await this.page.waitForTimeout(EVOLUTION_DURATION_MS);
  }

  /** Toggles `itemNames` in the open system picker and confirms. */
  async togglePickerItems(itemNames: string[]) {
    const picker = this.phone.getByRole('dialog');
    for (const name of itemNames) await picker.getByRole('checkbox', { name }).click();
    await picker.getByRole('button', { name: this.getText('common.done') }).click();
  }
}
