import type {QueryClient} from '@tanstack/react-query';
import {type Socket, io} from 'socket.io-client';

import {PROFILE_KEY} from '@/api/memberQueries';
import type {DeviceServices} from '@/device';

import {type LiveUpdate, applyLiveUpdate, invalidateLiveQueries} from './applyLiveUpdate';
import {formatRoom, listWatchedTargets} from './watchedTargets';

type LiveSocket = Socket<
  {update: (update: LiveUpdate) => void; resync: () => void},
  {watch: (rooms: string[]) => void}
>;

const RETRY_DELAY_MS = 5_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

function createSocket({config, tokenStorage}: DeviceServices): LiveSocket {
  // Socket.IO would read a path in the URL as a namespace.
  const origin = config.apiUrl.split('/', 3).join('/');
  return io(origin, {
    path: `${config.apiUrl.slice(origin.length)}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: sendAuth =>
      void tokenStorage.getToken().then(
        token => sendAuth({token}),
        () => sendAuth({}),
      ),
  });
}

/** Keeps the queries of `queryClient` current until the returned function is called. */
export function connectLiveUpdates(device: DeviceServices, queryClient: QueryClient): () => void {
  const socket = createSocket(device);
  let sentRooms = '';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendWatchedRooms() {
    const rooms = listWatchedTargets(queryClient).map(formatRoom);
    if (socket.connected && rooms.join() !== sentRooms) {
      sentRooms = rooms.join();
      socket.emit('watch', rooms);
    }
  }

  // Socket.IO reconnects by itself, except after the server has refused or dropped the socket.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    sentRooms = '';
    sendWatchedRooms();
    invalidateLiveQueries(queryClient);
  });
  socket.on('update', update => applyLiveUpdate(queryClient, update));
  socket.on('resync', () => invalidateLiveQueries(queryClient));
  socket.on('connect_error', scheduleRetry);
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      // The token was revoked or the role changed.
      void queryClient.invalidateQueries({queryKey: PROFILE_KEY});
      scheduleRetry();
    }
  });
  const unsubscribe = queryClient.getQueryCache().subscribe(sendWatchedRooms);

  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
