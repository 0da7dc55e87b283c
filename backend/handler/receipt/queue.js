import { LIMITS } from '../../../kitchen/terms.js';
import { busy } from './refusals.js';

const USUAL_READ_MS = 3500;
const SHORTEST_READ_MS = 2000;
const COLD_START_MS = 1500;
const REPLY_MARGIN_MS = 400;
const BUDGET_MS = LIMITS.replyMs - REPLY_MARGIN_MS;

/** Gives the reader one receipt at a time, and refuses at once those that would be late. */
export const createReceiptQueue = (reader, now = Date.now) => {
  let readMs = USUAL_READ_MS;
  let inHand = 0;
  let startedAt = 0;
  let last = Promise.resolve();

  const hasRoom = () => {
    if (inHand === 0) return true;
    const current = readMs + (reader.isWarm() ? 0 : COLD_START_MS) - (now() - startedAt);
    return Math.max(current, 0) + inHand * readMs <= BUDGET_MS;
  };

  const run = async (job) => {
    startedAt = now();
    if (job.deadline - startedAt < SHORTEST_READ_MS) throw busy();
    const wasWarm = reader.isWarm();
    const receipt = await reader.read(job);
    if (wasWarm) readMs = Math.max(SHORTEST_READ_MS, (2 * readMs + now() - startedAt) / 3);
    return receipt;
  };

  const read = async (job) => {
    if (!hasRoom()) throw busy();
    if (inHand === 0) startedAt = now();
    inHand += 1;
    const deadline = now() + BUDGET_MS;
    const turn = last.then(() => run({ ...job, deadline })).finally(() => (inHand -= 1));
    last = turn.catch(() => {});
    return turn;
  };

  return { hasRoom, read };
};
