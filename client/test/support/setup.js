import 'react-native-gesture-handler/jestSetup';
import { formatDisk, removeDisk } from './fileSystem';
import { resetMedia } from './media';

beforeEach(() => {
  formatDisk();
  resetMedia();
});
afterAll(removeDisk);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a size without a screen, and FlashList would measure for ever.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const boxOf = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: boxOf(844),
    measureFirstChildLayout: boxOf(844),
    measureItemLayout: boxOf(70),
  };
});

// Until a test starts a stand-in server, nothing answers at this address.
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:9';
