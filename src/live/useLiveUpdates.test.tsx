import {type QueryKey, useQuery} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {EventEmitter} from 'node:events';
import {useRef} from 'react';
import {io} from 'socket.io-client';

import {MODERATION_KEY} from '@/api/moderationQueries';
import {reviewKeys} from '@/api/reviewQueries';
import {Text} from '@/components/Text';

import {createProfile} from '../../dev/fakes/api/memberHandlers';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {renderComponent} from '../../dev/testing/render';
import {profileAtom} from '../session/sessionAtoms';
import {LiveUpdates} from './LiveUpdates';

jest.mock('socket.io-client', () => ({io: jest.fn()}));

const PLACE_REVIEWS_KEY = reviewKeys.ofTarget({targetType: 'place', targetId: '7'});

function createFakeSocket() {
  const serverEvents = new EventEmitter();
  return {
    connected: true,
    active: false,
    on: serverEvents.on.bind(serverEvents),
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    receive: (name: string, payload?: unknown) => act(() => void serverEvents.emit(name, payload)),
  };
}

function FetchCount({queryKey}: {queryKey: QueryKey}) {
  const fetchCount = useRef(0);
  const {data} = useQuery({queryKey, queryFn: () => ++fetchCount.current});
  return <Text>{`Fetched ${data}`}</Text>;
}

async function renderQuery(queryKey: QueryKey, device = createFakeDevice()) {
  const socket = createFakeSocket();
  jest.mocked(io).mockReset();
  jest.mocked(io).mockReturnValue(socket as unknown as ReturnType<typeof io>);
  const app = renderComponent(
    <>
      <LiveUpdates />
      <FetchCount queryKey={queryKey} />
    </>,
    {device},
  );
  await screen.findByText('Fetched 1');
  await waitFor(() => expect(io).toHaveBeenCalled());
  return {...app, socket};
}

test('an update refetches the queries of its topic', async () => {
  const {socket} = await renderQuery([...MODERATION_KEY, 'counts']);

  socket.receive('update', {room: 'moderators', topic: 'moderation'});

  expect(await screen.findByText('Fetched 2')).toBeOnTheScreen();
});

test('an unknown topic refetches nothing', async () => {
  const {socket, queryClient} = await renderQuery(MODERATION_KEY);

  socket.receive('update', {room: 'user:1', topic: 'addedLater'});

  expect(queryClient.isFetching()).toBe(0);
});

test('the room of displayed reviews is watched', async () => {
  const {socket} = await renderQuery(PLACE_REVIEWS_KEY);

  socket.receive('connect');

  expect(socket.emit).toHaveBeenLastCalledWith('watch', ['place:7']);
  await screen.findByText('Fetched 2');
});

test('an update to a watched room refetches its reviews', async () => {
  const {socket} = await renderQuery(PLACE_REVIEWS_KEY);

  socket.receive('update', {room: 'place:7', topic: 'reviews'});

  expect(await screen.findByText('Fetched 2')).toBeOnTheScreen();
});

test.each(['connect', 'resync'])('%s refetches what may have been missed', async eventName => {
  const {socket} = await renderQuery(MODERATION_KEY);

  socket.receive(eventName);

  expect(await screen.findByText('Fetched 2')).toBeOnTheScreen();
});

test('a path in the API address becomes the socket path', async () => {
  const device = createFakeDevice();
  device.config.apiUrl = 'https://example.org/api';

  await renderQuery(MODERATION_KEY, device);

  expect(io).toHaveBeenCalledWith(
    'https://example.org',
    expect.objectContaining({path: '/api/socket.io', transports: ['websocket']}),
  );
});

test('signing in replaces the socket', async () => {
  const {socket, atomStore} = await renderQuery(MODERATION_KEY);

  await act(async () => atomStore.set(profileAtom, createProfile()));

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(io).toHaveBeenCalledTimes(2);
});

test('a refused socket is tried again', async () => {
  const {socket} = await renderQuery(MODERATION_KEY);

  socket.receive('connect_error');

  await waitFor(() => expect(socket.connect).toHaveBeenCalledTimes(1), {timeout: 20_000});
});
