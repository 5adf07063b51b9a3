import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigate, renderApp, startTeam } from './support/renderApp';

const press = async (name, role = 'button') =>
  await fireEventAsync.press(await screen.findByRole(role, { name }));

test('a screen reader triages from the list, and an alert opens down to its raw event', async () => {
  const team = await startTeam();
  const stack = 'TypeError: No basket\n    at checkout (/srv/shop/checkout.js:27:3)';
  await team.ingest({ message: 'No basket', stack, release: '2.4.1' });
  await renderApp(team);
  await navigate('Tabs', { screen: 'Alerts' });

  const row = await screen.findByTestId('alert-row');
  const labels = row.props.accessibilityActions.map(({ label }) => label);
  expect(labels).toEqual(['Acknowledge', 'Resolve', 'Select']);
  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'acknowledge' } });
  expect(await within(row).findByLabelText('Acknowledged by Olive Owner')).toBeOnTheScreen();

  await fireEventAsync.press(row);
  expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
  expect(await screen.findByText('…/srv/shop/checkout.js:27')).toBeOnTheScreen();
  await press('History', 'radio');
  expect(await screen.findByText('Opened as error in 2.4.1')).toBeOnTheScreen();
  await press('Events', 'radio');
  await fireEventAsync.press(await screen.findByTestId('event-row'));
  expect(await screen.findByLabelText('Copy as JSON')).toBeOnTheScreen();
});

test('a swipe acts only if it is released far enough', async () => {
  const team = await startTeam();
  await team.ingest({ message: 'No basket' });
  await renderApp(team);
  await navigate('Tabs', { screen: 'Alerts' });
  const row = await screen.findByTestId('alert-row');
  const swipe = (translationX, state = State.END) =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state, translationX, velocityX: 0 },
    ]);

  swipe(-60);
  swipe(-200, State.CANCELLED);
  swipe(200);
  expect(await within(row).findByLabelText('Acknowledged by Olive Owner')).toBeOnTheScreen();

  swipe(-200);
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('an alert is raised by hand and renamed', async () => {
  await renderApp(await startTeam());
  await navigate('Tabs', { screen: 'Alerts' });
  await press('Raise an alert');
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Invoices are late');
  await press('Raise alert');

  await fireEventAsync.press(await screen.findByTestId('alert-row'));
  await press('More');
  await fireEventAsync.press(await screen.findByText('Edit title and severity'));
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Invoices are not sent');
  await press('Save');

  await press('History', 'radio');
  expect(await screen.findByText('Olive Owner changed the title')).toBeOnTheScreen();
});
