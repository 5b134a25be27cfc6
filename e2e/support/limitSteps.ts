import type { AppDriver } from './AppDriver';

export async function selectOption(app: AppDriver, name: string) {
  await app.phone.getByRole('radio', { name, exact: true }).click();
}

export async function skipMinutes(app: AppDriver, minutes: number) {
  await app.runScript(
    ({ device }, durationMs) => device.clock.advanceTime(durationMs),
    minutes * 60_000,
  );
}
