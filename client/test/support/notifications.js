// The part of expo-notifications that we use, with the phones' own strictness.
import { Platform } from 'react-native';

const IOS_MOST_PENDING = 64;

export const centre = {};

export const resetCentre = () =>
  Object.assign(centre, {
    scheduled: new Map(),
    channels: new Set(),
    listeners: new Set(),
    status: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    lastResponse: null,
  });
resetCentre();

/** What has yet to fire, soonest first. */
export const pendingNotifications = () =>
  [...centre.scheduled.values()]
    .filter(({ trigger }) => trigger.date > Date.now())
    .sort((a, b) => a.trigger.date - b.trigger.date);

export const tapNotification = (request) => {
  centre.lastResponse = { notification: { request } };
  centre.listeners.forEach((listener) => listener(centre.lastResponse));
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) => centre.channels.add(id);

export const getPermissionsAsync = async () => {
  const isUnasked = centre.status === 'undetermined';
  return {
    status: isUnasked && Platform.OS === 'android' ? 'denied' : centre.status,
    canAskAgain: centre.status !== 'denied',
  };
};

export const requestPermissionsAsync = async () => {
  if (Platform.OS === 'ios' || centre.channels.size > 0) {
    centre.timesAsked += 1;
    centre.status = centre.answer;
  }
  return getPermissionsAsync();
};

export const scheduleNotificationAsync = async (request) => {
  if (request.trigger.date <= Date.now()) throw new Error('The date is in the past');
  if (pendingNotifications().length >= IOS_MOST_PENDING) throw new Error('Too many are pending');
  centre.scheduled.set(request.identifier, request);
  return request.identifier;
};

export const getAllScheduledNotificationsAsync = async () => pendingNotifications();
export const cancelScheduledNotificationAsync = async (id) => centre.scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => centre.lastResponse;

export const clearLastNotificationResponse = () => {
  centre.lastResponse = null;
};

export const addNotificationResponseReceivedListener = (listener) => {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
};
