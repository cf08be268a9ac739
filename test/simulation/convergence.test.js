import { createSimulation } from './createSimulation';
import { runRandomAction } from './runRandomAction';
import { startWatchProcess } from './startWatchProcess';
import { expectConvergence, listPhoneViolations } from './syncAssertions';

const SEEDS = Array.from({ length: 1000 }, (_, index) => index + 1);
const ACTION_COUNT = 60;
const BUILD_TIMEOUT_MS = 600_000;

let watchProcess;
let simulation;

beforeAll(() => {
  watchProcess = startWatchProcess();
}, BUILD_TIMEOUT_MS);
afterEach(() => simulation.dispose());
afterAll(() => watchProcess.stop());

async function setUpDevices({ phone, random, runWatchCommand, deliverPackets }) {
  const priorityCount = random.pickItem([3, 3, 4, 12]);
  for (let index = 0; index < priorityCount; index += 1) {
    phone.createPriority({ name: `Priority ${index}` });
  }
  await runWatchCommand('install');
  await deliverPackets(random.pickItem([5, 100, 100]));
}

test.each(SEEDS)('seed %i converges', async (seed) => {
  const violations = [];
  const onPhoneCommit = (phone) => violations.push(...listPhoneViolations(phone));
  simulation = createSimulation({ seed, watchProcess, onPhoneCommit });
  await setUpDevices(simulation);

  for (let index = 0; index < ACTION_COUNT; index += 1) await runRandomAction(simulation);
  await simulation.syncDevices();

  expect(violations).toEqual([]);
  expect(simulation.phone.reportedErrors).toEqual([]);
  await expectConvergence(simulation);
});
