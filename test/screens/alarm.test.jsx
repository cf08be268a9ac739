import { createTestApp } from '../support/createTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import { enterText, pressButton, selectOption } from '../support/screenActions';

test.each([
  [24, []],
  [25, ['5 minutes left for Reading today.']],
])(
  '%i minutes into 30 with a 5-minute lead, the notifications are %j',
  async (minutes, expected) => {
    const app = createTestApp({ permission: 'undetermined' });
    await renderApp(app);
    await pressButton('Add priority');
    await enterText('Name', 'Reading');
    await selectOption('5 minutes');
    await pressButton('Save');

    await pressButton('Reading, 30 minutes left');
    await runAndSettle(() => app.advanceMinutes(minutes));

    expect(app.notifier.deliveredTexts).toEqual(expected);
  },
);
