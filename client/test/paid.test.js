import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Health } from '../src/services/health';
import { commit, eraseTables } from '../src/store/commit';
import {
  buyPlan,
  isSubscribed,
  recheckEntitlement,
  restorePurchase,
} from '../src/store/entitlement';
import {
  SHARE_TOGGLES,
  readShared,
  startSharing,
  stopSharing,
  watchHealthWrites,
} from '../src/store/healthLink';
import { newMealOf } from '../src/store/meals';
import { autoFillWeek, clearMeal, planDish } from '../src/store/plan';
import { recordsOf } from '../src/store/tables';
import { addWeight, removeWeight } from '../src/store/weights';
import { installAfresh, launchApp, openTab, press, setClock } from './support/phone';
import { disk, rowsOf } from './support/sqlite';

const TODAY = '2027-03-09';
const LUNCH = { date: TODAY, slot: 'lunch' };
const RECIPE = {
  id: 'tomato-rice',
  title: 'Tomato rice',
  slots: ['lunch'],
  ingredients: [{ code: 'rice', name: 'Rice', amount: 150, unit: 'g', optional: false }],
};

const subscribe = (plan = 'monthly') => buyPlan(plan, async () => 'bought');
const setOnline = (isConnected) => NetInfo.fetch.mockResolvedValue({ isConnected });
const logMeal = (kcal) =>
  commit(() => ({ meals: { put: [newMealOf({ slot: 'lunch', title: 'Soup', kcal })] } }));
const openFromMore = async (name) => {
  await launchApp();
  await openTab('More');
  await press(name);
};

beforeEach(async () => {
  setClock(`${TODAY}T12:00`);
  setOnline(true);
  await installAfresh();
});

describe('billing', () => {
  test('a cancelled or failed purchase leaves the paywall; a confirmed one opens the plan', async () => {
    await openFromMore(/^Plan,/);
    for (const [answer, message] of [
      ['Cancel', /was cancelled/],
      ['Make it fail', /purchase failed/],
      ['Close', /was cancelled/],
    ]) {
      await press('Buy');
      await press(answer);
      await screen.findByText(message);
      expect(rowsOf('settings')).toEqual([]);
    }
    await press('Restore');
    await screen.findByText(/no active subscription/);

    await press('Buy');
    await press('Confirm purchase');
    expect(await screen.findAllByTestId('plan-meal')).toHaveLength(21);
  });

  test('the purchase outlives "delete all", and only Restore brings it back', async () => {
    await subscribe('annual');
    await eraseTables();
    await recheckEntitlement();
    expect([isSubscribed(), rowsOf('settings')]).toEqual([false, []]);
    expect(await restorePurchase()).toBe('unlocked');
    expect(recordsOf('settings')[0].value).toMatchObject({ active: true, plan: 'annual' });
  });

  test('a purchase that could not be saved is not asked for twice', async () => {
    disk.failWhen = /INSERT/;
    expect(await subscribe()).toBe('unsaved');
    disk.failWhen = null;
    const ask = jest.fn();
    expect(await buyPlan('monthly', ask)).toBe('unlocked');
    expect(ask).not.toHaveBeenCalled();
  });

  test('offline, nothing can be bought, and a subscription is trusted for seven days', async () => {
    setOnline(false);
    expect([await subscribe(), await restorePurchase()]).toEqual(['unreachable', 'unreachable']);
    setOnline(true);
    await subscribe();
    const accessAt = async (moment, online) => {
      setClock(moment);
      setOnline(online);
      await recheckEntitlement();
      return isSubscribed();
    };
    expect(await accessAt('2027-03-16T10:00', false)).toBe(true);
    expect(await accessAt('2027-03-16T14:00', false)).toBe(false);
    expect(await accessAt('2027-03-16T14:00', true)).toBe(true);
  });

  test('after a lapse the plan and weights can be read, and not changed', async () => {
    await subscribe();
    await planDish(LUNCH, RECIPE);
    await addWeight({ kg: 72.4, day: TODAY });
    const before = [rowsOf('plan'), rowsOf('weights')];
    setClock('2027-04-20T12:00');

    await openFromMore(/^Plan,/);
    await screen.findByText(/subscription has ended/);
    expect(screen.getByText('Tomato rice')).toBeTruthy();
    expect(screen.queryByText('Auto-fill')).toBeNull();
    await press('Back');
    await press(/^Health/);
    await screen.findByText('72.4 kg');
    expect(screen.queryByRole('button', { name: /Add weight|Delete/ })).toBeNull();
    expect(screen.queryByText(/Calories|This week’s activity/)).toBeNull();

    await act(async () => {
      await planDish({ date: '2027-04-20', slot: 'dinner' }, RECIPE);
      await clearMeal(LUNCH);
      await autoFillWeek();
      await addWeight({ kg: 70, day: '2027-04-20' });
      await removeWeight(recordsOf('weights')[0].id);
    });
    expect([rowsOf('plan'), rowsOf('weights')]).toEqual(before);
  });
});

describe('health sharing', () => {
  const [read, write] = ['read', 'write'].map((method) => jest.spyOn(Health, method));
  const typesCalled = () => [...read.mock.calls, ...write.mock.calls].map(([type]) => type);
  const tryEverything = async () => {
    await readShared('readWeight', [TODAY]);
    await readShared('readActiveEnergy', [TODAY]);
    await addWeight({ kg: 72.4, day: TODAY });
    await logMeal(null);
    await logMeal(450);
  };

  beforeEach(async () => {
    await subscribe();
    [read, write].forEach((spy) => spy.mockClear());
  });

  test('the toggles start off, and samples are labelled and never stored', async () => {
    await openFromMore(/^Health/);
    await screen.findByText(/World Health Organization/);
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
    await press('Add weight');
    fireEvent.changeText(await screen.findByLabelText('Weight in kg'), '72,4');
    await press('Save');
    await screen.findByText('72.4 kg');
    expect(typesCalled()).toEqual([]);

    await press('Read weight', 'switch');
    await press('Read active energy', 'switch');
    await screen.findByText('Health store (sample)');
    await screen.findByText('From sample figures');
    expect(rowsOf('weights')).toMatchObject([{ kg: 72.4, source: 'manual' }]);

    await press('Read active energy', 'switch');
    await screen.findByText(/World Health Organization/);
  });

  describe('behind the screens', () => {
    let stop;
    beforeEach(() => {
      stop = watchHealthWrites();
    });
    afterEach(() => stop());

    test.each([
      ['readWeight', read, 'weight'],
      ['readActiveEnergy', read, 'activeEnergy'],
      ['writeWeight', write, 'weight'],
      ['writeDietaryEnergy', write, 'dietaryEnergy'],
    ])('%s allows its one call, and none once it is off', async (toggle, method, type) => {
      await startSharing(toggle);
      await tryEverything();
      await stopSharing(toggle);
      await tryEverything();
      expect(typesCalled()).toEqual([type]);
      expect(method).toHaveBeenCalledTimes(1);
    });

    test('an undo takes a written figure back, and "delete all" takes none', async () => {
      await startSharing('writeDietaryEnergy');
      const saved = await logMeal(450);
      const [{ id, eatenAt }] = recordsOf('meals');
      await saved.undo();
      expect(write.mock.calls.map(([, changes]) => changes)).toEqual([
        { put: [{ id, at: eatenAt, value: 450 }], remove: [] },
        { put: [], remove: [id] },
      ]);
      await logMeal(300);
      await eraseTables();
      expect(write).toHaveBeenCalledTimes(3);
    });

    test('a refused permission leaves its toggle off', async () => {
      jest.spyOn(Health, 'permissions').mockResolvedValueOnce(false);
      await startSharing('readWeight');
      expect(await readShared('readWeight', [TODAY])).toEqual([]);
    });

    test('nothing is shared after a lapse', async () => {
      for (const toggle of SHARE_TOGGLES) await startSharing(toggle);
      setClock('2027-04-20T12:00');
      await recheckEntitlement();
      await tryEverything();
      expect(typesCalled()).toEqual([]);
    });
  });
});
