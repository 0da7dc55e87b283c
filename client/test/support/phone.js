import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Kitchen from '../../src/navigation/Kitchen';
import { eraseTables, openStorage, useStorage } from '../../src/store/commit';
import { useDevice } from '../../src/store/device';
import { resetIdeas } from '../../src/store/ideas';
import { syncReminders, useReminderPermission } from '../../src/store/reminders';
import { closeSheet } from '../../src/store/sheet';
import { tables } from '../../src/store/tables';
import { hideToast } from '../../src/store/toast';
import { resetCentre } from './notifications';
import { disk } from './sqlite';

const REAL_TIMERS = [
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
  'setImmediate',
  'clearImmediate',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

/** Stops the phone's clock at a local time, such as `2027-03-09T07:30`. Timers keep running. */
export const setClock = (moment) =>
  jest.useFakeTimers({ now: new Date(moment), doNotFake: REAL_TIMERS });

/** An install that is through onboarding, in English, with nothing stored. */
export const installAfresh = async () => {
  disk.failWhen = null;
  await syncReminders();
  await openStorage();
  await eraseTables();
  await AsyncStorage.clear();
  [resetCentre, resetIdeas, closeSheet, hideToast].forEach((reset) => reset());
  useReminderPermission.setState({ permission: 'undetermined' });
  useDevice.setState({ language: 'en', stage: 'done', hasAskedToNotify: false });
};

/** Forgets what is in memory, as closing the app does. */
export const closeApp = () => {
  Object.values(tables).forEach((table) => table.setState({ records: [] }));
  useStorage.setState({ status: 'opening' });
};

export const launchApp = async () => {
  closeApp();
  render(
    <SafeAreaProvider>
      <Kitchen />
    </SafeAreaProvider>,
  );
  await act(openStorage);
};

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const openTab = (name) => press(name, 'tab');
