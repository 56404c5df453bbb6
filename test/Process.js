import {StagedFailure} from './Faults';

const isSubscription = method => /^on[A-Z]/.test(method);
const never = () => new Promise(() => {});

/**
 * One life of the app's process. It makes the stand-ins' calls asynchronous
 * and stages faults in them. Once it is killed, no call ever answers.
 *
 * `faults.failing` holds names such as 'database.transact'. `faults.before` may
 * return a promise that holds a call up, and `faults.diesAfter` is asked once a
 * call has taken effect.
 */
export const createProcess = ({faults, onCall, onDeath, runTask}) => {
  const subscribers = new Set();
  const tasks = new Map();
  const queue = [];
  let isAlive = true;
  let isTaskRunning = false;
  let hasQueueChanged = false;

  const stage =
    (name, call) =>
    async (...args) => {
      await faults.before?.(name, args);
      if (!isAlive) {
        return never();
      }
      if (faults.failing.has(name)) {
        throw new StagedFailure(`${name} failed`);
      }
      const result = call(...args);
      onCall(name, args);
      if (faults.diesAfter?.(name)) {
        faults.diesAfter = null;
        onDeath();
      }
      return isAlive ? result : never();
    };

  /** Settles with `work`, or with nothing if the process dies first. */
  const track = work => {
    let abandon;
    const task = new Promise((resolve, reject) => {
      abandon = resolve;
      Promise.resolve(work).then(resolve, reject);
    }).finally(() => tasks.delete(task));
    tasks.set(task, abandon);
    return task;
  };

  // One headless task at a time, and another only if the last touched the queue.
  const runTasks = async () => {
    isTaskRunning = true;
    await null;
    while (isAlive && hasQueueChanged && queue.length > 0) {
      hasQueueChanged = false;
      await runTask();
    }
    isTaskRunning = false;
  };

  return {
    wakes: [],
    signal: signal => {
      queue.push(signal);
      hasQueueChanged = true;
      if (!isTaskRunning) {
        track(runTasks());
      }
    },
    takeSignals: limit => {
      hasQueueChanged = true;
      return queue.splice(0, limit);
    },
    tasks,
    expose: (service, methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([method, call]) => [
          method,
          isSubscription(method) ? call : stage(`${service}.${method}`, call),
        ]),
      ),
    listen: topic => callback => {
      const subscriber = {topic, callback};
      subscribers.add(subscriber);
      return () => {
        subscribers.delete(subscriber);
      };
    },
    emit: (topic, value) =>
      [...subscribers]
        .filter(subscriber => subscriber.topic === topic)
        .forEach(({callback}) => callback(value)),
    track,
    kill: () => {
      isAlive = false;
      tasks.forEach(abandon => abandon());
    },
  };
};
