import { useState, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../src/domain/time';
import { selectActivePriorities, selectRunningSession } from '../../src/store/selectors';
import { Choice } from './Choice';

export function VoiceControls({ preview: { runtime, intentInbox } }) {
  const state = useSyncExternalStore(runtime.store.subscribe, runtime.store.getState);
  const [priorityName, setPriorityName] = useState(null);
  const [replyText, setReplyText] = useState('');
  const priorities = selectActivePriorities(state);
  const priorityId = (priorities.find(({ name }) => name === priorityName) ?? priorities[0])?.id;
  const sessionId = selectRunningSession(state)?.id;

  const buttons = [
    { label: '“Start”', isEnabled: priorityId, command: { type: 'start', priorityId } },
    { label: '“Stop session”', isEnabled: true, command: { type: 'stop' } },
    {
      label: '“Log 20 minutes”',
      isEnabled: priorityId,
      command: { type: 'log', priorityId, durationMs: 20 * MINUTE_MS },
    },
    { label: 'Live Activity: Stop', isEnabled: sessionId, command: { type: 'stop', sessionId } },
  ];

  async function sendCommand(command) {
    const reply = await intentInbox.sendCommand(command);
    setReplyText(reply.text);
  }

  return (
    <fieldset>
      <legend>Siri and Live Activity</legend>
      <Choice
        label="Priority"
        values={priorities.map(({ name }) => name)}
        onChange={setPriorityName}
      />
      {buttons.map(({ label, isEnabled, command }) => (
        <button key={label} disabled={!isEnabled} onClick={() => sendCommand(command)}>
          {label}
        </button>
      ))}
      <output>{replyText}</output>
    </fieldset>
  );
}
