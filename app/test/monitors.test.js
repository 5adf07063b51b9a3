import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { navigate, renderApp, startTeam } from './support/renderApp';

test('a new heartbeat shows its URL once, and goes down live', async () => {
  const team = await startTeam();
  await renderApp(team);
  await navigate('Monitors', { projectId: team.project.id });
  fireEvent.press(await screen.findByText('Add a monitor'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Nightly backup');
  fireEvent.press(screen.getByText('Create monitor'));

  const pingUrl = (await screen.findByTestId('Heartbeat URL')).props.children;
  await axios.post(`${pingUrl}/fail`);
  expect(await screen.findByText('The job reported a failure')).toBeOnTheScreen();

  await navigate('Monitors', { projectId: team.project.id });
  expect(await screen.findByText('Web · 1 monitor · 1 down')).toBeOnTheScreen();
});
