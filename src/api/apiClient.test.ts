import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createApiClient} from './apiClient';
import {isConnectionError} from './errors';
import {listCriteria} from './generated';

test('offline, a call fails as a connection error without being sent', async () => {
  const device = createFakeDevice();
  device.controls.setOnline(false);
  const client = createApiClient(device);
  const adapter = jest.fn();
  client.setConfig({adapter});

  const error = await listCriteria({client}).catch((reason: unknown) => reason);

  expect(isConnectionError(error)).toBe(true);
  expect(adapter).not.toHaveBeenCalled();
});
