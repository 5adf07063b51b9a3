import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { restoreSession, useSession } from '../session/session';
import { checkIn } from './inbox';

const TASK = 'fetch-missed-pushes';
// Android's shortest. Both systems run the task later, or not at all, to save the battery.
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads, because the system may start the task without starting any screen.
defineTask(TASK, async () => {
  try {
    if (!useSession.getState().token) await restoreSession();
    if (useSession.getState().token) await checkIn();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const startBackgroundChecks = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopBackgroundChecks = () => BackgroundTask.unregisterTaskAsync(TASK);
