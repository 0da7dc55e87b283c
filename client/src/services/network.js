import NetInfo from '@react-native-community/netinfo';

// Its probe would call a third party. Our own requests show soon enough whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
