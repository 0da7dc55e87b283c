import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { commit } from '../src/store/commit';
import { useDevice } from '../src/store/device';
import { draftOfLine } from '../src/store/drafts';
import { buyPlan, restorePurchase } from '../src/store/entitlement';
import { addItems } from '../src/store/inventory';
import { likeChanges } from '../src/store/likes';
import { saveMeal } from '../src/store/meals';
import { pickMealPhoto } from '../src/store/photos';
import { updatePreferences } from '../src/store/preferences';
import { pickReceipt } from '../src/store/receipts';
import { syncReminders } from '../src/store/reminders';
import { listPurchases } from '../src/store/shopping';
import { tables } from '../src/store/tables';
import { goTo } from '../src/utils/navigate';
import { File, Paths, filesOnDisk } from './support/fileSystem';
import { media } from './support/media';
import { pendingNotifications } from './support/notifications';
import { installAfresh, launchApp, openTab, press, setClock } from './support/phone';
import { disk, rowsOf } from './support/sqlite';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const filesBecome = (files) => waitFor(() => expect(filesOnDisk()).toEqual(files));
const savedPhoto = () => `document/${rowsOf('meals')[0].photoPath}`;

const logWithPhoto = async () =>
  saveMeal({ title: 'Ramen', slot: 'lunch', photoPath: await pickMealPhoto('library') });

const choosePhoto = async (source = 'Choose from library') => {
  await press(source);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
};

const openLog = async (row) => {
  await launchApp();
  await openTab('Log');
  await press(row);
};

beforeEach(async () => {
  setClock('2027-03-09T12:30');
  await installAfresh();
});

test('check 9: deleting an eaten-out meal deletes its photo file', async () => {
  await openLog('Log a meal');
  await type('What did you eat?', 'Ramen');
  await press('Eaten out', 'radio');
  await choosePhoto('Take a photo');
  await press('Save');
  await screen.findByRole('button', { name: /^Ramen · Lunch · 12:30.PM · Eaten out$/ });
  expect(rowsOf('meals')[0].photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
  await filesBecome([savedPhoto()]);
  const photo = new File(Paths.document, rowsOf('meals')[0].photoPath);
  expect(photo.textSync()).toBe('jpeg of HEIC, 1061 wide');

  await press(/^Ramen/);
  await press('Delete');
  await screen.findByText('Its photo is deleted too.');
  await press('Delete');
  await screen.findByText('No meals logged yet');
  expect(rowsOf('meals')).toEqual([]);
  expect(filesOnDisk()).toEqual([]);
});

test('a photo goes when it is replaced, and a new one when its form is abandoned', async () => {
  await logWithPhoto();
  const first = savedPhoto();
  await openLog(/^Ramen/);
  await choosePhoto();
  await choosePhoto();
  await waitFor(() => expect(filesOnDisk()).toHaveLength(2));
  await press('Back');
  await press('Discard');
  await filesBecome([first]);

  await press(/^Ramen/);
  await choosePhoto();
  await press('Save');
  await waitFor(() => expect(savedPhoto()).not.toBe(first));
  await filesBecome([savedPhoto()]);
});

test('a failed save keeps the typing and the photo', async () => {
  await openLog('Log a meal');
  await type('What did you eat?', 'Ramen');
  await choosePhoto();
  disk.failWhen = /INSERT/;
  await press('Save');
  await screen.findByText(/Couldn’t save/);
  disk.failWhen = null;
  await press('Save');
  await screen.findByRole('button', { name: /^Ramen/ });
  await filesBecome([savedPhoto()]);
});

test('launching sweeps the photos that no meal has', async () => {
  await logWithPhoto();
  await pickMealPhoto('library');
  expect(filesOnDisk()).toHaveLength(2);
  await launchApp();
  await filesBecome([savedPhoto()]);
});

test('a long receipt keeps its width, and leaves no file', async () => {
  media.picture = { content: 'PNG', width: 900, height: 5000 };
  expect(atob(await pickReceipt('library', () => {}))).toBe('jpeg of PNG, 900 wide');
  expect(filesOnDisk()).toEqual([]);
});

test('without the camera, Scan offers the library and the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  media.isCameraAllowed = false;
  await launchApp();
  await openTab('Inventory');
  act(() => goTo('ReceiptScan'));
  await press('Take a photo');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

test('check 11: the export has every record, and delete all leaves nothing', async () => {
  const caches = ['clearDiskCache', 'clearMemoryCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const needs = [{ recipeId: 'ragu', title: 'Ragù', amount: 200, unit: 'g' }];
  await addItems([draftOfLine('1 l milk', 'en')]);
  await listPurchases([{ code: 'ground_beef', name: 'Ground beef', needs, stocked: null }]);
  await logWithPhoto();
  await updatePreferences(() => ({ allergens: ['peanuts'] }));
  await commit(() => likeChanges('ragu', 'cooked'));
  await buyPlan('monthly', async () => 'bought');
  await syncReminders({ mayAsk: true });
  await launchApp();
  await openTab('More');
  await press(/^Settings/);

  await press(/^Export data/);
  const [{ uri, mimeType }] = media.shared;
  expect([new File(uri).name, mimeType]).toEqual([
    'meal-planner-2027-03-09.json',
    'application/json',
  ]);
  expect(JSON.parse(new File(uri).textSync())).toMatchObject({
    formatVersion: 1,
    inventory: [{ name: 'milk', notificationId: pendingNotifications()[0].identifier }],
    list: [{ quantityText: '200 g', recipeId: 'ragu', recipeTitle: 'Ragù' }],
    logs: [{ title: 'Ramen' }],
    preferences: { allergens: ['peanuts'], language: 'en', learnedLikes: { ragu: 1 } },
    plan: [],
    weights: [],
  });

  await press(/^Delete all data/);
  await type('Type DELETE to confirm', 'delet');
  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
  await type('Type DELETE to confirm', 'ｄｅｌｅｔｅ ');
  await press('Delete all data');
  await waitFor(() => expect(useDevice.getState().stage).toBe('language'));
  expect(Object.keys(tables).flatMap(rowsOf)).toEqual([]);
  expect(filesOnDisk()).toEqual([]);
  expect(pendingNotifications()).toEqual([]);
  caches.forEach((clear) => expect(clear).toHaveBeenCalled());
  expect(await AsyncStorage.getAllKeys()).toEqual(['sandbox-purchase']);
  expect(await act(restorePurchase)).toBe('unlocked');
});
