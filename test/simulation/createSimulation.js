import { createEmitter } from '../fakes/createEmitter';
import { createTestApp } from '../support/createTestApp';
import { openNodeDatabase } from '../support/openNodeDatabase';
import { parseLocalTime } from '../support/parseLocalTime';
import { createRandom } from './createRandom';

const MAX_DELIVERY_COUNT = 5000;

/**
 * Connects the phone's runtime to `watchProcess` over a link that delivers only on request.
 * Calls `onPhoneCommit(phone)` after each action or delivery that changed the phone's data.
 */
export function createSimulation({ seed, watchProcess, onPhoneCommit }) {
  const random = createRandom(seed);
  const receiveEmitter = createEmitter();
  const statusEmitter = createEmitter();
  const database = openNodeDatabase();
  const time = { now: parseLocalTime('20:00'), phoneSkewMs: 0, watchSkewMs: 0 };
  /** `{ receiver, payload }` for each message and transfer in transit. */
  const packets = [];
  let isReachable = true;
  let idCount = 0;
  let checkedData = null;

  const createId = () => `id-${(idCount += 1)}`;
  const sendToWatch = async (payload) => packets.push({ receiver: 'watch', payload });

  const phone = createTestApp({
    now: time.now,
    createId,
    openDatabase: () => ({ ...database, closeSync() {} }),
    deviceLink: {
      getStatus: () => 'installed',
      sendMessage: (payload) =>
        isReachable ? sendToWatch(payload) : Promise.reject(new Error('isReachable is false')),
      queueTransfer: sendToWatch,
      onReceive: receiveEmitter.addListener,
      onStatusChange: statusEmitter.addListener,
    },
  });

  async function waitForPhone() {
    await new Promise(setImmediate);
    const { data } = phone.getState();
    if (data !== checkedData) onPhoneCommit(phone);
    checkedData = data;
  }

  async function runWatchCommand(name, parameters = {}) {
    const now = time.now + time.watchSkewMs;
    const command = { [name]: parameters };
    const response = await watchProcess.sendRequest({ command, now, isReachable });
    packets.push(...response.sentPayloads.map((payload) => ({ receiver: 'phone', payload })));
    return response;
  }

  async function setReachable(nextIsReachable) {
    isReachable = nextIsReachable;
    statusEmitter.emit();
    await waitForPhone();
    await runWatchCommand('retry');
  }

  /** Delivers up to `maxCount` packets in random order, replies included. */
  async function deliverPackets(maxCount) {
    for (let count = 0; count < maxCount && isReachable && packets.length > 0; count += 1) {
      const [{ receiver, payload }] = packets.splice(random.drawInteger(packets.length), 1);
      if (receiver === 'watch') {
        await runWatchCommand('receive', { payload });
      } else {
        receiveEmitter.emit(payload);
        await waitForPhone();
      }
    }
  }

  return {
    random,
    phone,
    time,
    packets,
    createId,
    waitForPhone,
    runWatchCommand,
    setReachable,
    deliverPackets,
    updateTime(changes) {
      Object.assign(time, changes);
      phone.setNow(time.now + time.phoneSkewMs);
    },
    /** Reconnects once, and delivers until neither device sends any more. */
    async syncDevices() {
      await setReachable(true);
      await deliverPackets(MAX_DELIVERY_COUNT);
      if (packets.length > 0) throw new Error(`sync exceeded ${MAX_DELIVERY_COUNT} deliveries`);
    },
    async dispose() {
      await phone.runtime.dispose();
      database.closeSync();
    },
  };
}
