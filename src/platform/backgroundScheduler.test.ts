import { BackgroundTaskResult } from 'expo-background-task';

import {
  registeredTasks,
  runTask,
  unregisterTaskAsync,
} from '@test/nativeModules/backgroundTasks';

import {
  createBackgroundScheduler,
  defineSyncTask,
} from './backgroundScheduler';

jest.mock('expo-background-task', () =>
  jest.requireActual('@test/nativeModules/backgroundTasks'),
);
jest.mock('expo-task-manager', () =>
  jest.requireActual('@test/nativeModules/backgroundTasks'),
);

const scheduler = createBackgroundScheduler();

beforeEach(() => {
  registeredTasks.clear();
});

it('raises the interval to 15 minutes', async () => {
  await scheduler.registerSyncTask(5);

  expect(registeredTasks.get('sync')).toEqual({ minimumInterval: 15 });
});

it('replaces the interval of an earlier registration', async () => {
  await Promise.all([
    scheduler.registerSyncTask(15),
    scheduler.registerSyncTask(60),
  ]);

  expect(registeredTasks.get('sync')).toEqual({ minimumInterval: 60 });
});

it('keeps a registration whose interval is unchanged', async () => {
  await scheduler.registerSyncTask(30);
  unregisterTaskAsync.mockClear();

  await scheduler.registerSyncTask(30);

  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

it('unregisters the task', async () => {
  await scheduler.registerSyncTask(15);

  await scheduler.unregisterSyncTask();

  expect(registeredTasks.size).toBe(0);
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])(
  'maps the sync result %s to the task result %s',
  async (isSuccess, expectedResult) => {
    defineSyncTask(() => Promise.resolve(isSuccess));

    expect(await runTask('sync')).toBe(expectedResult);
  },
);
