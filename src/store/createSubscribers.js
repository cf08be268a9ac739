/**
 * Wraps the async `task` so that it never runs concurrently with itself. Requests that arrive before
 * a run starts share that run. A failure goes to `reportError` and does not block later runs.
 */
function createSerialTask(task, reportError) {
  let latestRun = Promise.resolve();
  let isQueued = false;

  function runQueuedTask() {
    isQueued = false;
    return task();
  }

  return {
    requestRun() {
      if (isQueued) return;
      isQueued = true;
      latestRun = latestRun.then(runQueuedTask).catch(reportError);
    },
    waitForLatestRun: () => latestRun,
  };
}

export function createSubscribers(store, reportError) {
  const serialTasks = [];
  let handledDataVersion = store.getState().data.dataVersion;

  store.subscribe(() => {
    const { dataVersion } = store.getState().data;
    if (dataVersion === handledDataVersion) return;
    handledDataVersion = dataVersion;
    serialTasks.forEach((serialTask) => serialTask.requestRun());
  });

  return {
    /** Runs the idempotent `task` now and after every load. Returns a function to request a run. */
    addSubscriber(task) {
      const serialTask = createSerialTask(task, reportError);
      serialTasks.push(serialTask);
      serialTask.requestRun();
      return serialTask.requestRun;
    },

    /** Resolves once every run requested so far has finished. */
    async waitForSubscribers() {
      await Promise.all(serialTasks.map((serialTask) => serialTask.waitForLatestRun()));
    },
  };
}
