import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { navigate, renderApp, startTeam } from './support/renderApp';

test('the deletion screens render, and deleting ends in a receipt', async () => {
  const team = await startTeam();
  await renderApp(team);

  await navigate('ExportData');
  await screen.findByText('Export Acme');
  await navigate('EraseCustomer');
  await screen.findByText('Find customer');
  await navigate('DeleteProject', { projectId: team.project.id });
  await screen.findByLabelText('Name of the project');
  await navigate('DeleteWorkspace');
  await screen.findByLabelText('Name of the workspace');
  await navigate('DeleteAccount');
  // Not awaited to its end, which comes only with the answer to its question.
  fireEvent.press(await screen.findByRole('button', { name: 'Delete my data' }));
  await fireEventAsync.press(await screen.findByText('Delete everything'));

  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
});
