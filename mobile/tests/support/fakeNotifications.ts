/** `state` holds what the operating system would. `state.openNotification` simulates a tap on a notification. */
export function createFakeNotifications({ isGranted = true } = {}) {
  const state = { displayed: [], scheduled: [], isServiceRunning: false, openNotification: null };
  return {
    state,
    checkPermission: async () => isGranted,
    showNotification: (notification) => void state.displayed.push(notification),
    scheduleNotifications(notifications) {
      state.scheduled = notifications;
    },
    clearNotifications() {
      state.displayed = [];
      state.scheduled = [];
    },
    onOpen(handler) {
      state.openNotification = handler;
      return () => {
        state.openNotification = null;
      };
    },
    startForegroundService() {
      state.isServiceRunning = true;
    },
    stopForegroundService() {
      state.isServiceRunning = false;
    },
  };
}
