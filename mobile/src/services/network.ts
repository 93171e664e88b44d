import NetInfo from '@react-native-community/netinfo';

// Our own server is the only host that matters, so NetInfo's probe of a third party stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (connected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
