import { requireNativeModule } from 'expo';
import { createDeviceLink } from '../../src/platform/deviceLink';
import { createEmitter } from '../fakes/createEmitter';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createLinkWithFakeModule() {
  const inbox = new Map();
  const emitters = { onDelivery: createEmitter(), onStatusChange: createEmitter() };
  const nativeModule = {
    sendMessage: jest.fn(),
    listDeliveries: () => [...inbox].map(([id, payload]) => ({ id, payload })),
    removeDelivery: (id) => inbox.delete(id),
    addListener: (eventName, listener) => ({ remove: emitters[eventName].addListener(listener) }),
  };
  requireNativeModule.mockReturnValueOnce(nativeModule);

  function deliverPayload(payload) {
    inbox.set(`id-${payload}`, payload);
    emitters.onDelivery.emit();
  }
  return { deviceLink: createDeviceLink(), nativeModule, inbox, emitters, deliverPayload };
}

const createPendingHandler = () => jest.fn(() => new Promise(() => {}));

test('importing the file does not load the native module, which Android lacks', () => {
  jest.isolateModules(() => {
    require('../../src/platform/deviceLink');

    expect(require('expo').requireNativeModule).not.toHaveBeenCalled();
  });
});

test('hands over the deliveries that arrived before JavaScript started, in order', () => {
  const { deviceLink, deliverPayload } = createLinkWithFakeModule();
  ['first', 'second'].forEach(deliverPayload);
  const handler = jest.fn();

  deviceLink.onReceive(handler);

  expect(handler.mock.calls).toEqual([['first'], ['second']]);
});

test('does not repeat a delivery whose handler is pending', () => {
  const { deviceLink, deliverPayload } = createLinkWithFakeModule();
  const handler = createPendingHandler();
  deviceLink.onReceive(handler);

  ['first', 'second'].forEach(deliverPayload);

  expect(handler.mock.calls).toEqual([['first'], ['second']]);
});

test.each([
  ['keeps', 'pending', createPendingHandler(), 1],
  ['removes', 'resolved', async () => {}, 0],
])('%s a delivery whose handler is %s', async (_action, _state, handler, expectedSize) => {
  const { deviceLink, inbox, deliverPayload } = createLinkWithFakeModule();
  deviceLink.onReceive(handler);

  deliverPayload('first');
  await Promise.resolve();

  expect(inbox.size).toBe(expectedSize);
});

test('reports status changes until the listener is removed', () => {
  const { deviceLink, emitters } = createLinkWithFakeModule();
  const listener = jest.fn();
  const removeListener = deviceLink.onStatusChange(listener);

  emitters.onStatusChange.emit();
  removeListener();
  emitters.onStatusChange.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('rejects when the native module refuses a message', async () => {
  const { deviceLink, nativeModule } = createLinkWithFakeModule();
  nativeModule.sendMessage.mockRejectedValue(new Error('not reachable'));

  await expect(deviceLink.sendMessage('{}')).rejects.toThrow('not reachable');
});
