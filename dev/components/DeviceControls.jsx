import { MINUTE_MS } from '../../src/domain/time';
import { formatDuration } from '../../src/i18n/formatDuration';
import { Choice } from './Choice';

const CLOCK_STEPS_MIN = [5, 25, 60, 480, 1440];

export function DeviceControls({ preview }) {
  const { appState, clock, notifier, storage } = preview;

  function advanceClock(minutes) {
    clock.advance(minutes * MINUTE_MS);
    appState.enterForeground();
  }

  function changePermission(permission) {
    notifier.setPermission(permission);
    appState.enterForeground();
  }

  return (
    <>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => preview.loadSample('week')}>Load sample data</button>
        <button onClick={preview.resetData}>Reset</button>
      </fieldset>
      <fieldset>
        <legend>Advance the clock</legend>
        {CLOCK_STEPS_MIN.map((minutes) => (
          <button key={minutes} onClick={() => advanceClock(minutes)}>
            +{formatDuration(minutes)}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Choice
          label="Notifications"
          values={['granted', 'denied', 'undetermined']}
          onChange={changePermission}
        />
        <Choice
          label="Storage"
          values={['normal', 'full', 'unreadable']}
          onChange={storage.setCondition}
        />
      </fieldset>
    </>
  );
}
