import { createTestApp } from '../support/createTestApp';

function addFailingSubscriber(app) {
  app.runtime.addSubscriber(() => Promise.reject(new Error('subscriber failed')));
}

test('a subscriber never runs concurrently with itself', async () => {
  const app = createTestApp();
  const events = [];
  app.runtime.addSubscriber(async () => {
    events.push('start');
    if (events.length === 1) app.createPriority({ name: 'Reading' });
    await new Promise(setImmediate);
    events.push('end');
  });

  await app.waitForSubscribers();
  await app.waitForSubscribers();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('writes that arrive before a run starts share that run', async () => {
  const app = createTestApp();
  const subscriber = jest.fn();
  app.runtime.addSubscriber(subscriber);

  app.createPriority({ name: 'Reading' });
  app.createPriority({ name: 'Guitar' });
  await app.waitForSubscribers();

  expect(subscriber).toHaveBeenCalledTimes(1);
});

test('a failing subscriber does not stop the others', async () => {
  const app = createTestApp();
  const subscriber = jest.fn();
  addFailingSubscriber(app);
  app.runtime.addSubscriber(subscriber);

  await app.waitForSubscribers();

  expect(subscriber).toHaveBeenCalledTimes(1);
});

test('a failing subscriber runs again after the next write', async () => {
  const app = createTestApp();
  addFailingSubscriber(app);
  await app.waitForSubscribers();

  app.createPriority({ name: 'Reading' });
  await app.waitForSubscribers();

  expect(app.reportedErrors).toHaveLength(2);
});
