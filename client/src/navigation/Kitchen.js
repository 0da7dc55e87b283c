import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Backdrop from '../components/common/Backdrop';
import SheetHost from '../components/common/SheetHost';
import ToastHost from '../components/common/ToastHost';
import DueReminders from '../components/inventory/DueReminders';
import { layout } from '../constants/layout';
import OnboardingScreen from '../screens/OnboardingScreen';
import StorageFaultScreen from '../screens/StorageFaultScreen';
import { watchClock } from '../store/clock';
import { openStorage, useStorage } from '../store/commit';
import { watchNetwork } from '../store/connection';
import { useDevice } from '../store/device';
import { sweepFiles } from '../store/photos';
import { remindersShowInPage, watchReminders } from '../store/reminders';
import Screens from './Screens';

const OpenKitchen = () => {
  const isOnboarded = useDevice(({ stage }) => stage === 'done');
  useEffect(() => watchClock(), []);
  useEffect(() => watchNetwork(), []);
  useEffect(() => watchReminders(), []);
  useEffect(() => {
    // What can't be swept now is tried again at the next launch.
    sweepFiles().catch(() => {});
  }, []);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SheetHost>
        {remindersShowInPage && isOnboarded && <DueReminders />}
        {isOnboarded ? <Screens /> : <OnboardingScreen />}
      </SheetHost>
      <ToastHost />
    </GestureHandlerRootView>
  );
};

/** Everything that needs the stored data. Nothing shows until the preferences that filter it are read. */
const Kitchen = () => {
  const status = useStorage((storage) => storage.status);
  useEffect(() => {
    openStorage();
  }, []);
  if (status === 'opening') return <Backdrop />;
  return status === 'open' ? <OpenKitchen /> : <StorageFaultScreen status={status} />;
};

export default Kitchen;
