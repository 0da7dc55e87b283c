import { Image } from 'expo-image';
import { Reminders } from '../services/reminders';
import { eraseTables } from './commit';
import { currentTranslator, forgetDevice } from './device';
import { resetIdeas } from './ideas';
import { sweepFiles } from './photos';
import { syncReminders } from './reminders';
import { hideToast, showToast } from './toast';

/** The same in every language. */
export const ERASE_WORD = 'DELETE';

export const isEraseWord = (typed) => typed.normalize('NFKC').trim().toUpperCase() === ERASE_WORD;

/** Leaves the app as it was when installed. The store's record of a purchase isn't ours to erase. */
export const eraseData = async () => {
  // An Undo still on offer, or a reply still on its way, would bring records back.
  hideToast();
  resetIdeas();
  if (!(await eraseTables())) return;
  try {
    await syncReminders();
    await Promise.all([
      Reminders.dismissShown(),
      sweepFiles(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
    await forgetDevice();
  } catch {
    showToast(currentTranslator()('data.deleteFailed'), { tone: 'bad' });
  }
};
