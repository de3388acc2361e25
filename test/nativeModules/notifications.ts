// Replaces expo-notifications, whose import throws without its native modules.
export const AndroidImportance = { DEFAULT: 5 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const responseListeners = new Set<(response: object) => void>();
let lastResponse: object | null = null;

export function tapNotification(data: object) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(
  listener: (response: object) => void,
) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest
  .fn()
  .mockResolvedValue(undefined);
export const getAllScheduledNotificationsAsync = jest
  .fn()
  .mockResolvedValue([]);
export const requestPermissionsAsync = jest.fn();
export const getPermissionsAsync = jest
  .fn()
  .mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
export const getPresentedNotificationsAsync = jest.fn().mockResolvedValue([]);
export const dismissNotificationAsync = jest.fn();
