import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { editOnWatch, PHONE_ACTIONS, startOnWatch } from './userActions';

const TIME_STEPS_MS = [1, SECOND_MS, 10 * MINUTE_MS, 30 * MINUTE_MS, HOUR_MS];
const CLOCK_SKEWS_MS = [0, 0, -SECOND_MS, 40 * SECOND_MS, -10 * MINUTE_MS, HOUR_MS];

function advanceTime({ time, updateTime, random }) {
  updateTime({ now: time.now + random.pickItem(TIME_STEPS_MS) });
}

function skewClocks({ updateTime, random }) {
  updateTime({
    phoneSkewMs: random.pickItem(CLOCK_SKEWS_MS),
    watchSkewMs: random.pickItem(CLOCK_SKEWS_MS),
  });
}

/** Returns an action that replaces one packet in transit with the result of `transformPacket`. */
function definePacketFault(transformPacket) {
  return ({ packets, random }) => {
    if (packets.length === 0) return;
    const index = random.drawInteger(packets.length);
    packets.splice(index, 1, ...transformPacket(packets[index]));
  };
}

function dropAllPackets({ packets }) {
  packets.length = 0;
}

const dropPacket = definePacketFault(() => []);
const duplicatePacket = definePacketFault((packet) => [packet, packet]);
const truncatePacket = definePacketFault((packet) => [
  { ...packet, payload: packet.payload.slice(0, -2) },
]);

/** Deleting an app also deletes its queued transfers. */
async function reinstallWatchApp(simulation) {
  dropAllPackets(simulation);
  await simulation.runWatchCommand('install');
}

/** Both devices purge before they meet again, so only their outboxes hold the unsynced writes. */
async function separateBeyondRetention(simulation) {
  await simulation.setReachable(false);
  dropAllPackets(simulation);
  simulation.updateTime({ now: simulation.time.now + 31 * DAY_MS });
  await simulation.phone.restart();
  await simulation.runWatchCommand('restart');
  await simulation.syncDevices();
}

const WEIGHTED_ACTIONS = [
  [48, (simulation) => simulation.random.pickItem(PHONE_ACTIONS)(simulation)],
  [20, startOnWatch],
  [12, editOnWatch],
  [12, ({ runWatchCommand }) => runWatchCommand('stop')],
  [36, ({ deliverPackets, random }) => deliverPackets(1 + random.drawInteger(8))],
  [12, ({ setReachable, random }) => setReachable(random.pickItem([true, true, false]))],
  [10, dropPacket],
  [8, dropAllPackets],
  [8, duplicatePacket],
  [2, truncatePacket],
  [26, advanceTime],
  [4, skewClocks],
  [4, ({ phone }) => phone.restart()],
  [4, ({ runWatchCommand }) => runWatchCommand('restart')],
  [1, reinstallWatchApp],
  [1, separateBeyondRetention],
].flatMap(([weight, action]) => Array(weight).fill(action));

export async function runRandomAction(simulation) {
  await simulation.random.pickItem(WEIGHTED_ACTIONS)(simulation);
  await simulation.waitForPhone();
}
