import { LIKE_STEPS } from '@meal-planner/kitchen';
import { rememberLast } from '../utils/rememberLast';
import { recordOf, useRecords } from './tables';

export const likesById = rememberLast(
  (records) => new Map(records.map(({ id, value }) => [id, value])),
);

export const useLikes = () => likesById(useRecords('likes'));

/** The change to a recipe's learned like when it is 'cooked', 'dismissed', or 'uncooked' (its meal is deleted). */
export const likeChanges = (id, event) => ({
  likes: { put: [{ id, value: (recordOf('likes', id)?.value ?? 0) + LIKE_STEPS[event] }] },
});
