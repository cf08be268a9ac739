import { useEffect, useState } from 'react';
import { Choice } from './Choice';

export function WatchControls({ preview: { watch, deviceLink } }) {
  const [{ priorities, runningSession, pendingCount }, setWatchState] = useState(watch.getState);

  useEffect(() => {
    const readWatchState = () => setWatchState(watch.getState());
    queueMicrotask(readWatchState);
    return watch.onChange(readWatchState);
  }, [watch]);

  return (
    <fieldset>
      <legend>Watch</legend>
      <Choice
        label="App"
        values={['installed', 'notInstalled', 'notPaired']}
        onChange={deviceLink.setStatus}
      />
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={(event) => watch.setInRange(event.target.checked)}
        />{' '}
        In range
      </label>
      <output>Records waiting on the watch: {pendingCount}</output>
      {priorities.map(({ id, name }) => {
        const isRunning = id === runningSession?.priorityId;
        return (
          <button
            key={id}
            onClick={() => (isRunning ? watch.stopSession() : watch.startPriority(id))}
          >
            {isRunning ? 'Stop' : 'Start'} {name}
          </button>
        );
      })}
    </fieldset>
  );
}
