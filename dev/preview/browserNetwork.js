import axios, { AxiosError } from 'axios';

import { createFakeNetworkStatus } from '../fakes/network';

const OFFLINE_KEY = 'preview.isOffline';

/** The browser's HTTP and sockets behind an airplane mode that lasts through a reload. */
export function createBrowserNetwork() {
  const networkStatus = createFakeNetworkStatus(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
  const sendXhr = axios.getAdapter('xhr');
  networkStatus.subscribe(isOnline => sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)));

  async function httpAdapter(config) {
    if (!networkStatus.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendXhr(config);
  }

  function openSocket(url) {
    const socket = new WebSocket(url);
    const closeIfOffline = () => networkStatus.isOnline() || socket.close();
    socket.addEventListener('close', networkStatus.subscribe(closeIfOffline));
    closeIfOffline();
    return socket;
  }

  return { networkStatus, transport: { httpAdapter, openSocket } };
}
