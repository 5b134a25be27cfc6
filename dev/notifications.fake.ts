import { createStore } from 'zustand/vanilla';

import { getNextReminderTime } from '../src/domain/settings/reminder';
import type { Reminder } from '../src/services/notifications';
import type { CancelTimer, Clock } from '../src/services/operatingSystem';
import type { PermissionStatus } from '../src/services/permission';
import { createFakePermission } from './permission.fake';

interface FakeNotificationsState {
  reminder: Reminder | null;
  /** The reminder in Notification Center, from its delivery until it is tapped. */
  deliveredReminder: Reminder | null;
  isPressPending: boolean;
}

export function createFakeNotifications(clock: Clock, permissionStatus: PermissionStatus) {
  const store = createStore<FakeNotificationsState>(() => ({
    reminder: null,
    deliveredReminder: null,
    isPressPending: false,
  }));
  const permissionProvider = createFakePermission(permissionStatus);
  const isAllowed = () => permissionProvider.permission.getState().status === 'granted';
  let cancelDelivery: CancelTimer | undefined;

  /** Like iOS, it keeps only the local time of day, and repeats daily. */
  function scheduleDelivery(reminder: Reminder): void {
    const { firstDeliveryAt } = reminder;
    const time = { hour: firstDeliveryAt.getHours(), minute: firstDeliveryAt.getMinutes() };
    const now = clock.getCurrentTime();
    cancelDelivery?.();
    cancelDelivery = clock.startTimer(
      () => {
        if (isAllowed()) store.setState({ deliveredReminder: reminder });
        scheduleDelivery(reminder);
      },
      getNextReminderTime(time, now).getTime() - now.getTime(),
    );
  }

  return {
    ...permissionProvider,
    store,
    async scheduleReminder(reminder: Reminder) {
      if (!isAllowed()) throw new Error('Notifications are not allowed for this application');
      store.setState({ reminder });
      scheduleDelivery(reminder);
    },
    async cancelReminder() {
      cancelDelivery?.();
      store.setState({ reminder: null, deliveredReminder: null });
    },
    addReminderPressListener(listener: () => void) {
      function deliverPress(): void {
        if (!store.getState().isPressPending) return;
        store.setState({ isPressPending: false });
        listener();
      }
      deliverPress();
      return store.subscribe(deliverPress);
    },
    /** While the app is not running, the press waits for the next launch. */
    pressReminder: () => store.setState({ deliveredReminder: null, isPressPending: true }),
  };
}
