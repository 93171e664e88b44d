import NetInfo from '@react-native-community/netinfo';

// Our own server is the only host that matters, so NetInfo's probe of a third party stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A move between Wi-Fi and mobile data is reported as a lost connection, since the socket would be slow to notice it. */
export function onNetworkChange(listener: (connected: boolean) => void): void {
  let lastType: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected && lastType && lastType !== type) listener(false);
    lastType = isConnected ? type : undefined;
    listener(isConnected !== false);
  });
}
