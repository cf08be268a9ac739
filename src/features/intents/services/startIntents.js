import { parseIntentCommand } from '../../../domain/intentCommands';
import { i18n, translate } from '../../../i18n/translate';
import { selectErrorMessage } from '../../../store/selectErrorMessage';
import { runIntentCommand } from './runIntentCommand';

function createReply(state, { error, text }) {
  if (!error) return { isRefusal: false, text };
  const intentKey = `intents.errors.${error.code}`;
  const message = i18n.exists(intentKey) ? translate(intentKey) : selectErrorMessage(state, error);
  return { isRefusal: true, text: message };
}

/** Handles the commands of Siri and of the Live Activity's Stop button, one at a time, in order. */
export function startIntents(runtime) {
  const { appState, intentInbox, reportError } = runtime.services;
  const resultsByCommandId = new Map();
  let latestDrain = Promise.resolve();
  let isStopped = false;

  function runCommandOnce(payload) {
    const command = parseIntentCommand(payload);
    if (!command) return { error: { code: 'commandInvalid' } };

    const result = resultsByCommandId.get(command.id) ?? runIntentCommand(runtime, command);
    if (!result.error) resultsByCommandId.set(command.id, result);
    return result;
  }

  async function drainInbox() {
    for (const entry of await intentInbox.listEntries()) {
      if (isStopped) return;
      const result = runCommandOnce(entry.payload);
      // Siri has said that this command is queued, so a failed write leaves it for the next drain.
      if (result.error?.cause && !entry.isAwaited) return;

      const reply = createReply(runtime.store.getState(), result);
      // iOS can suspend the app after the reply, so the alarm and the snapshot come first.
      await runtime.waitForSubscribers();
      await intentInbox.completeEntry(entry.id, reply);
    }
  }

  function requestDrain() {
    latestDrain = latestDrain.then(drainInbox).catch(reportError);
  }

  const unsubscribes = [intentInbox.onEntry(requestDrain), appState.onForeground(requestDrain)];
  requestDrain();
  return () => {
    isStopped = true;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
