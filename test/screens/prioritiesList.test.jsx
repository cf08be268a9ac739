import { screen } from '@testing-library/react-native';
import { createSessionsTestApp } from '../support/createSessionsTestApp';
import { renderApp, runAndSettle } from '../support/renderApp';
import {
  getButton,
  listButtonLabels,
  openMenuItem,
  performAccessibilityAction,
  pressButton,
} from '../support/screenActions';

async function openPriorities() {
  const { app } = createSessionsTestApp({ now: '12:00' });
  await renderApp(app);
  await openMenuItem('Priorities');
  return app;
}

test('moving a priority up reorders Today', async () => {
  await openPriorities();

  await performAccessibilityAction('Reorder Reading', 'moveUp');
  await pressButton('Back');

  expect(listButtonLabels(/left$/)).toEqual([
    'Reading, 30 minutes left',
    'Deep work, 3 hours left',
  ]);
});

test('the first priority can only move down', async () => {
  await openPriorities();

  expect(getButton('Reorder Deep work')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('Archive moves a priority to the archived section', async () => {
  await openPriorities();

  await pressButton('Archive Reading');

  expect(getButton('Reading, History kept')).toBeOnTheScreen();
});

test('Unarchive returns a priority to the end of the list', async () => {
  await openPriorities();
  await pressButton('Archive Deep work');

  await pressButton('Unarchive Deep work');

  expect(listButtonLabels(/^Reorder/)).toEqual(['Reorder Reading', 'Reorder Deep work']);
});

test('a refused Unarchive says why', async () => {
  const app = await openPriorities();
  await pressButton('Archive Reading');
  await runAndSettle(() => app.createPriority({ name: 'reading' }));

  await pressButton('Unarchive Reading');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a priority named reading.');
});

test('a row opens Priority Edit', async () => {
  await openPriorities();

  await pressButton('Reading, 30 minutes a day');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reading');
});
