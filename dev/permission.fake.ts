import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '../src/services/permission';

interface FakePermissionState {
  status: PermissionStatus;
  /** The user's answer to the next system prompt. */
  promptAnswer: 'granted' | 'denied';
}

export type FakePermission = ReturnType<typeof createFakePermission>;

export function createFakePermission(initialStatus: PermissionStatus) {
  const permission = createStore<FakePermissionState>(() => ({
    status: initialStatus,
    promptAnswer: 'granted',
  }));
  return {
    permission,
    getPermission: async () => permission.getState().status,
    async requestPermission() {
      const { status, promptAnswer } = permission.getState();
      if (status === 'notDetermined') permission.setState({ status: promptAnswer });
      return permission.getState().status;
    },
  };
}
