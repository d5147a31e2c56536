import { DeviceEventEmitter, Platform, type EmitterSubscription } from 'react-native';
import type { ScheduleTask } from '../src/ports/timers';
import { getBackgroundModule } from './backgroundModule';
import { scheduleWithJsTimer } from './jsTimer';

const tasksById = new Map<number, () => void>();
let lastId = 0;
let subscription: EmitterSubscription | undefined;

function runTask(id: number) {
  const task = tasksById.get(id);
  tasksById.delete(id);
  task?.();
}

const scheduleWithNativeTimer: ScheduleTask = (task, delayMs) => {
  subscription ??= DeviceEventEmitter.addListener('HuacalTimer', runTask);
  const id = ++lastId;
  tasksById.set(id, task);
  getBackgroundModule().startTimer(id, delayMs);
  return () => {
    if (tasksById.delete(id)) {
      getBackgroundModule().cancelTimer(id);
    }
  };
};

/** On Android, `setTimeout` fires only from display frames, which stop in the background. */
export const scheduleTask =
  Platform.OS === 'android' ? scheduleWithNativeTimer : scheduleWithJsTimer;
