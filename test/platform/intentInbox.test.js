import { requireNativeModule } from 'expo';
import { createIntentInbox } from '../../src/platform/intentInbox';
import { createEmitter } from '../fakes/createEmitter';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const ENTRY = { id: 'entry', payload: '{}', isAwaited: true };

function createInbox() {
  const emitters = { onEntry: createEmitter() };
  const nativeModule = {
    listEntries: async () => [ENTRY],
    completeEntry: jest.fn(),
    addListener: (eventName, listener) => ({ remove: emitters[eventName].addListener(listener) }),
  };
  requireNativeModule.mockImplementationOnce((name) => ({ IntentInbox: nativeModule })[name]);
  return { inbox: createIntentInbox(), nativeModule, emitEntry: emitters.onEntry.emit };
}

test('lists the native entries', async () => {
  expect(await createInbox().inbox.listEntries()).toEqual([ENTRY]);
});

test('passes a reply in the order of the native parameters', async () => {
  const { inbox, nativeModule } = createInbox();

  await inbox.completeEntry('entry', { isRefusal: false, text: 'Started Reading.' });

  expect(nativeModule.completeEntry).toHaveBeenCalledWith('entry', false, 'Started Reading.');
});

test('calls a listener until it unsubscribes', () => {
  const { inbox, emitEntry } = createInbox();
  const listener = jest.fn();
  const unsubscribe = inbox.onEntry(listener);

  emitEntry();
  unsubscribe();
  emitEntry();

  expect(listener).toHaveBeenCalledTimes(1);
});
