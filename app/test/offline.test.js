import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { HOUR } from '../../rules/time';
import { editItem } from '../src/hooks/data/items';
import { enqueueWrite, useWriteQueue } from '../src/services/sync/writeQueue';
import { navigate, renderApp, startTeam } from './support/renderApp';

const moveAppTo = (state) =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(state);
    }
  });

test('a conflict opens its sheet, and waits in Not sent until it is reapplied', async () => {
  const team = await startTeam();
  const item = await team.post(`/projects/${team.project.id}/items`, { title: 'Checkout hangs' });
  await team.post(`/items/${item.id}`, { changes: { stepsToReproduce: 'Pay by card' } });
  await renderApp(team);

  await act(() => editItem(item, { stepsToReproduce: 'Pay twice' }));
  expect(await screen.findByText('Steps to reproduce now')).toBeOnTheScreen();
  expect(screen.getByText('Pay by card')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Decide later'));
  await waitFor(() => expect(screen.queryByText('Decide later')).toBeNull());

  await navigate('NotSent');
  await fireEventAsync.press(await screen.findByText('Reapply'));
  await screen.findByText('Everything is sent');
  await navigate('ItemDetail', { id: item.id });
  expect(await screen.findByText('Pay twice')).toBeOnTheScreen();
});

test('a held write goes when the app leaves the screen', async () => {
  const team = await startTeam();
  const { alertId } = await team.ingest({ message: 'Disk full' });
  await renderApp(team);
  await act(() =>
    enqueueWrite({
      label: 'Resolve',
      url: `/alerts/${alertId}/resolve`,
      kind: 'alert',
      holdFor: HOUR,
    }),
  );
  expect(useWriteQueue.getState().writes).toHaveLength(1);

  await moveAppTo('background');
  await waitFor(() => expect(useWriteQueue.getState().writes).toEqual([]));
});
