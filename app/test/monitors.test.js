import { fireEventAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { navigate, outside, renderApp, startTeam } from './support/renderApp';

test('a new heartbeat shows its URL once, and goes down live', async () => {
  const team = await startTeam();
  await renderApp(team);
  await navigate('Monitors', { projectId: team.project.id });
  await fireEventAsync.press(await screen.findByText('Add a monitor'));
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Nightly backup');
  await fireEventAsync.press(screen.getByText('Create monitor'));

  const pingUrl = (await screen.findByTestId('Heartbeat URL')).props.children;
  await outside(() => axios.post(`${pingUrl}/fail`));
  expect(await screen.findByText('The job reported a failure')).toBeOnTheScreen();

  await navigate('Monitors', { projectId: team.project.id });
  expect(await screen.findByText('Web · 1 monitor · 1 down')).toBeOnTheScreen();
});
