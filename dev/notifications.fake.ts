import { createStore } from 'zustand/vanilla';

import type { Reminder } from '../src/services/notifications';
import type { PermissionStatus } from '../src/services/permission';
import { createFakePermission } from './permission.fake';

interface FakeNotificationsState {
  reminder: Reminder | null;
  isPressPending: boolean;
}

export function createFakeNotifications(permissionStatus: PermissionStatus) {
  const store = createStore<FakeNotificationsState>(() => ({
    reminder: null,
    isPressPending: false,
  }));
  return {
    ...createFakePermission(permissionStatus),
    store,
    scheduleReminder: async (reminder: Reminder) => store.setState({ reminder }),
    cancelReminder: async () => store.setState({ reminder: null }),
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
    pressReminder: () => store.setState({ isPressPending: true }),
  };
}
