import { Decimal } from 'decimal.js';

import type { CreatureForm } from '../../src/domain/records';
import type { ShieldSnapshot, ShieldTexts } from '../../src/services/screenTime';
import type { FakeClock } from '../clock.fake';
import { canScheduleRelock, reconcileLock, recordKeep, recordSpend } from './lock';
import { confirmQuickSpend, getConfirmationAgeSeconds } from './quickSpendConfirmation';
import {
  getNowSeconds,
  type SimulatedScreenTimeState,
  type SimulatedScreenTimeStore,
} from './state';

const QUICK_SPEND_MINUTES = 5;
const ROUTE_REQUEST_LIFETIME_SECONDS = 120;

export interface ShieldContent {
  form: CreatureForm;
  title: string;
  subtitle: string;
  primaryButton: string;
  secondaryButton?: string;
}

export type ShieldButton = 'primary' | 'secondary';

/** `openApp` opens Lumova; `revealApp` shows the locked app that is behind the Shield. */
export type ShieldOutcome = 'openApp' | 'awaitNotificationTap' | 'revealApp' | 'close' | 'redraw';

export function getValidRouteRequest({ routeRequest }: SimulatedScreenTimeState, clock: FakeClock) {
  if (!routeRequest) return null;
  const ageSeconds = getNowSeconds(clock) - routeRequest.atSeconds;
  return ageSeconds >= 0 && ageSeconds <= ROUTE_REQUEST_LIFETIME_SECONDS ? routeRequest : null;
}

export function setShieldSnapshot(
  store: SimulatedScreenTimeStore,
  clock: FakeClock,
  snapshot: ShieldSnapshot,
): void {
  const { snapshot: previousSnapshot, events } = store.getState();
  if (previousSnapshot?.isQuickSpendEnabled === false && snapshot.isQuickSpendEnabled) {
    store.setState({ quickSpendConfirmation: { enabledAtSeconds: getNowSeconds(clock) } });
  }
  store.setState({
    snapshot,
    events: events.filter((event) => !snapshot.importedEventIds.includes(event.id)),
  });
  reconcileLock(store, clock);
}

export function getShieldContent(state: SimulatedScreenTimeState, clock: FakeClock): ShieldContent {
  if (!state.snapshot) throw new Error('The Shield has no content before setShieldSnapshot');

  const { form, isQuickSpendEnabled, localeTag, texts } = state.snapshot;
  const isConfirming =
    isQuickSpendEnabled && getConfirmationAgeSeconds(state, getNowSeconds(clock)) !== null;
  const balanceMinutes = getBalanceMinutes(state);
  const fillTemplate = (template: string, minutes: number) =>
    template.replaceAll('%{minutes}', minutes.toLocaleString(localeTag));
  const content =
    balanceMinutes > 0
      ? {
          form,
          title: fillTemplate(texts.balanceTitle, balanceMinutes),
          subtitle: isConfirming ? texts.confirmationSubtitle : texts.balanceSubtitle,
          primaryButton: texts.spendButton,
          secondaryButton: isQuickSpendEnabled
            ? fillTemplate(texts.quickSpendButton, getQuickSpendMinutes(state))
            : texts.dismissButton,
        }
      : {
          form,
          title: texts.emptyTitle,
          subtitle: texts.emptySubtitle,
          primaryButton: texts.workoutButton,
        };

  return getValidRouteRequest(state, clock)?.needsManualHandOff
    ? { ...content, title: texts.handOffTitle, subtitle: texts.handOffSubtitle }
    : content;
}

export function pressShieldButton(
  store: SimulatedScreenTimeStore,
  clock: FakeClock,
  button: ShieldButton,
): ShieldOutcome {
  reconcileLock(store, clock);
  const state = store.getState();
  if (state.unlockWindow) return 'revealApp';
  if (!state.snapshot) return 'close';

  const atSeconds = getNowSeconds(clock);
  const minutes = getQuickSpendMinutes(state);
  if (button === 'primary') return handOffToApp(store, clock, state.snapshot.texts);

  if (!state.snapshot.isQuickSpendEnabled) {
    recordKeep(store, clock);
    store.setState({ routeRequest: null });
    return 'close';
  }
  if (minutes === 0 || !confirmQuickSpend(store, atSeconds)) return 'redraw';
  if (!canScheduleRelock(state)) {
    store.setState({ routeRequest: { route: 'spend', atSeconds, needsManualHandOff: true } });
    return 'redraw';
  }
  recordSpend(store, clock, { minutes, endsAtSeconds: atSeconds + Math.round(minutes * 60) });
  return 'revealApp';
}

function handOffToApp(
  store: SimulatedScreenTimeStore,
  clock: FakeClock,
  texts: ShieldTexts,
): ShieldOutcome {
  const state = store.getState();
  const isRepeatedTap = getValidRouteRequest(state, clock) !== null;
  const needsManualHandOff =
    state.handOff === 'manual' || (state.handOff === 'notification' && isRepeatedTap);
  const route = getBalanceMinutes(state) > 0 ? 'spend' : 'workout';
  store.setState({ routeRequest: { route, atSeconds: getNowSeconds(clock), needsManualHandOff } });
  if (state.handOff === 'direct') return 'openApp';

  if (state.handOff === 'notification') {
    const { handOffNotificationTitle: title, handOffNotificationBody: body } = texts;
    store.setState({ handOffNotification: { title, body } });
  }
  return needsManualHandOff ? 'redraw' : 'awaitNotificationTap';
}

function getBalanceMinutes({ snapshot, events }: SimulatedScreenTimeState): number {
  const balance = events.reduce(
    (remainder, event) => (event.kind === 'spend' ? remainder.minus(event.minutes) : remainder),
    new Decimal(snapshot?.balanceMinutes ?? 0),
  );
  return Math.max(0, balance.toNumber());
}

function getQuickSpendMinutes(state: SimulatedScreenTimeState): number {
  return Math.min(QUICK_SPEND_MINUTES, getBalanceMinutes(state));
}
