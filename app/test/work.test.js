import { fireEventAsync, screen } from '@testing-library/react-native';
import { navigate, renderApp, startTeam } from './support/renderApp';

test('a bug is filed in a release, started and commented on', async () => {
  const team = await startTeam();
  const release = await team.post(`/projects/${team.project.id}/releases`, { version: '1.4.0' });
  await renderApp(team);
  await navigate('Tabs', { screen: 'Releases' });
  await fireEventAsync.press(await screen.findByText('1.4.0'));
  await screen.findByText('No items yet');
  await navigate('ReleaseEdit', { id: release.id });
  expect(await screen.findByLabelText('Version')).toHaveDisplayValue('1.4.0');
  await fireEventAsync.press(screen.getByText('Save'));

  await fireEventAsync.press(await screen.findByText('Add item'));
  await fireEventAsync.press(await screen.findByText('Bug'));
  await fireEventAsync.press(screen.getByText('Save'));
  await screen.findByText('Title must be 3–120 characters');
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Totals round down');
  await fireEventAsync.press(screen.getByText('Save'));
  await screen.findByText('0 of 1 done');

  await navigate('Tabs', { screen: 'Work' });
  await screen.findByText('1 bug');
  await fireEventAsync.press(screen.getByText('Totals round down'));
  await fireEventAsync.press(await screen.findByText('Start'));
  await screen.findByText(/moved it to In progress/);
  await fireEventAsync.changeText(screen.getByLabelText('Comment'), 'On it');
  await fireEventAsync.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('On it')).toBeOnTheScreen();
});
