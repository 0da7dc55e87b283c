import { fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { Refusal } from '../Refusal.js';
import { readerFailed, tooSlow } from './refusals.js';

const NICENESS = 5;
const RETIRING_BYTES = 900 * 2 ** 20;

const startProcess = () => {
  const child = fork(new URL('./readerProcess.js', import.meta.url), {
    env: { ...process.env, MALLOC_ARENA_MAX: '2' },
    execArgv: ['--max-old-space-size=384'],
    serialization: 'advanced',
    // The engines' own messages could quote the receipt.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (child.pid) setPriority(child.pid, NICENESS);
  return child;
};

/** The process that reads receipts, one at a time: started at first use, and again after a loss. */
export const createReader = (start = startProcess) => {
  let child = null;
  let isWarm = false;
  let settle = null;

  const stop = (refusal = readerFailed()) => {
    child?.kill('SIGKILL');
    child = null;
    isWarm = false;
    settle?.({ refusal });
  };

  const launch = () => {
    const started = start();
    const whileCurrent = (act) => (value) => child === started && act(value);
    const lose = whileCurrent(() => stop());
    const answer = whileCurrent(({ memory, ...outcome }) => {
      isWarm ||= Boolean(outcome.receipt);
      settle?.(outcome);
      if (memory > RETIRING_BYTES) stop();
    });
    return started.on('exit', lose).on('error', lose).on('message', answer);
  };

  const read = (job) =>
    new Promise((resolve, reject) => {
      child ??= launch();
      const timer = setTimeout(() => stop(tooSlow()), job.deadline - Date.now());
      settle = ({ receipt, refusal }) => {
        clearTimeout(timer);
        settle = null;
        if (receipt) resolve(receipt);
        else reject(new Refusal(refusal.statusCode, refusal.code, refusal.message));
      };
      child.send(job);
    });

  return { read, stop, isWarm: () => isWarm, pid: () => child?.pid };
};
