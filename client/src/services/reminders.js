import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'expiry';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Local notifications. Nothing here registers for, or receives, remote push. */
export const Reminders = {
  showsInPage: false,

  /** 'granted', 'denied' or 'undetermined'. With `ask`, the user is asked if they never were. */
  permission: async ({ ask, channelName }) => {
    // Android shows its question only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android reports 'denied' before its first question too.
    const isUnasked = status !== 'granted' && canAskAgain;
    if (!isUnasked) return status;
    return ask ? (await Notifications.requestPermissionsAsync()).status : 'undetermined';
  },

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  /** Gives the notification's id. */
  schedule: ({ id, at, title, body, itemIds }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { itemIds } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  /** Reports the item ids of each tapped reminder, the one that launched the app included. */
  watchTaps: (listener) => {
    const report = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.itemIds);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
