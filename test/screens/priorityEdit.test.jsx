import { fireEvent, screen, within } from '@testing-library/react-native';
import { editPriority } from '../../src/features/priorities/services/priorityCommands';
import { createSessionsTestApp, parseRange } from '../support/createSessionsTestApp';
import { createTestApp } from '../support/createTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  enterText,
  getButton,
  longPressButton,
  performAccessibilityAction,
  pressButton,
  pressElement,
  queryHeading,
  selectOption,
} from '../support/screenActions';

async function openNewPriority(app = createTestApp()) {
  const screenAdapters = await renderApp(app);
  await pressButton('New priority');
  return { app, ...screenAdapters };
}

async function openQuickEdit() {
  const { app, reading } = createSessionsTestApp({ now: '12:00' });
  app.logSession(reading, parseRange('08:00', '08:10'));
  app.logSession(reading, parseRange('09:00', '09:10'));
  await renderApp(app);
  await longPressButton(/^Reading/);
  return { app, reading };
}

describe('a new priority', () => {
  test('appears on Today with its whole budget left and an empty bar', async () => {
    const app = createTestApp();
    await renderApp(app);

    await pressButton('Add priority');
    await enterText('Name', 'Reading');
    await selectOption('Blue');
    await pressButton('Save');

    const row = within(getButton('Reading, 30 minutes left'));
    expect(row.getByText('30m left')).toBeOnTheScreen();
    expect(row.getByTestId('budget-bar')).toHaveAccessibilityValue({ now: 0, max: 30 });
    expect(app.listPriorities()).toMatchObject([{ colour: '#2563EB' }]);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(31), 'Keep the name to 30 characters.'],
    ['reading', 'You already have a priority named Reading.'],
  ])('named %j shows %j and keeps the text', async (name, expectedMessage) => {
    await openNewPriority(createSessionsTestApp().app);

    await enterText('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });

  test('is refused at the limit of 12', async () => {
    const app = createTestApp();
    for (let index = 0; index < 12; index += 1) app.createPriority({ name: `Priority ${index}` });

    await openNewPriority(app);

    expect(screen.getByRole('alert')).toHaveTextContent('Archive one to add another.');
    expect(getButton('Save')).toBeDisabled();
  });

  test('keeps the text when the write fails', async () => {
    const { app } = await openNewPriority();
    app.getDatabase().execSync('PRAGMA query_only = ON');

    await enterText('Name', 'Reading');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reading');
  });
});

describe('the budget stepper', () => {
  test('moves by 5 minutes on a tap', async () => {
    await openNewPriority();

    await pressButton('Increase Daily budget');

    expect(screen.getByText('35m')).toBeOnTheScreen();
  });

  test('counts both taps of a double tap', async () => {
    await openNewPriority();

    pressElement(getButton('Increase Daily budget'));
    await pressButton('Increase Daily budget');

    expect(screen.getByText('40m')).toBeOnTheScreen();
  });

  test('repeats while held, down to the minimum', async () => {
    await openNewPriority();

    await longPressButton('Decrease Daily budget');
    for (let index = 0; index < 5; index += 1) await runAndSettle(() => {});

    expect(getButton('Decrease Daily budget')).toHaveAccessibilityValue({ text: '5m' });
  });

  test('stops repeating on release', async () => {
    await openNewPriority();
    await longPressButton('Increase Daily budget');
    await runAndSettle(() => fireEvent(getButton('Increase Daily budget'), 'pressOut'));
    const { text } = getButton('Increase Daily budget').props.accessibilityValue;

    await runAndSettle(() => {});

    expect(getButton('Increase Daily budget')).toHaveAccessibilityValue({ text });
  });
});

describe('closing with typed text', () => {
  async function closeAfterTyping() {
    await openNewPriority();
    await enterText('Name', 'Reading');
    await pressButton('Close');
  }

  test('keeps the text after Keep editing', async () => {
    await closeAfterTyping();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reading');
  });

  test('closes after Discard', async () => {
    await closeAfterTyping();

    await pressButton('Discard');

    expect(queryHeading('New priority')).toBeNull();
  });
});

describe('the alarm option', () => {
  test('requests permission when a lead time is first picked', async () => {
    const { app } = await openNewPriority(createTestApp({ permission: 'undetermined' }));

    await selectOption('5 minutes');

    expect(await app.notifier.permission()).toBe('granted');
  });

  test('says that notifications are off when the prompt is declined', async () => {
    await openNewPriority(createTestApp({ permission: 'undetermined', promptAnswer: 'denied' }));

    await selectOption('5 minutes');

    expect(screen.getByRole('alert')).toHaveTextContent('Notifications are off');
  });

  test('links to the system settings while permission is denied', async () => {
    const { openSystemSettings } = await openNewPriority(createTestApp({ permission: 'denied' }));

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('warns that a lead equal to the budget cannot fire', async () => {
    await openNewPriority();

    await selectOption('30 minutes', 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/^This alarm can’t fire/);
  });
});

describe('Quick Edit', () => {
  test('opens through an accessibility action', async () => {
    await renderApp(createSessionsTestApp().app);

    await performAccessibilityAction(/^Reading/, 'quickEdit');

    expect(queryHeading('Quick edit')).toBeOnTheScreen();
  });

  test('writes exactly its three fields', async () => {
    const { app, reading } = await openQuickEdit();
    await enterText('Name', 'Novels');
    await selectOption('1 hour');
    await selectOption('Teal');
    await runAndSettle(() =>
      app.dispatch(editPriority({ id: reading.id, changes: { alarmLeadMin: 10 } })),
    );

    await pressButton('Save');

    expect(app.listPriorities()[1]).toMatchObject({
      name: 'Novels',
      dailyBudgetMin: 60,
      colour: '#0C8F94',
      alarmLeadMin: 10,
    });
  });

  test('carries typed text over to Priority Edit', async () => {
    await openQuickEdit();
    await enterText('Name', 'Novels');

    await pressButton('Alarm and more options');

    expect(queryHeading('Edit priority')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Novels');
  });
});

describe('Delete', () => {
  async function openRemovalChoice() {
    const { app } = await openQuickEdit();
    await pressButton('Alarm and more options');
    await pressButton('Delete');
    return app;
  }

  test('is not confirmed by the second tap of a double tap', async () => {
    const { app } = await openQuickEdit();
    await pressButton('Alarm and more options');

    pressElement(getButton('Delete'));
    await pressButton('Delete with 2 sessions');

    expect(app.listSessions()).toHaveLength(2);
  });

  test('can archive the priority and keep its sessions', async () => {
    const app = await openRemovalChoice();

    await pressButton('Archive and keep history');

    expect(app.listPriorities()[1].archived).toBe(true);
    expect(app.listSessions()).toHaveLength(2);
  });

  test('can delete the priority with the stated number of sessions', async () => {
    const app = await openRemovalChoice();

    await pressButton('Delete with 2 sessions');

    expect(app.listPriorities()).toMatchObject([{ name: 'Deep work' }]);
    expect(app.listSessions()).toEqual([]);
  });
});
