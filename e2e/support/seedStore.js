import fc from 'fast-check';
import { SLOTS, addDays, dayOf, describeIngredient, ingredientCodes } from '../../kitchen/index.js';
import { loadCatalogue } from '../../backend/repository/catalogue.js';

const MEALS_A_DAY = 3;
const PURCHASE = { plan: 'annual', expiresAt: addDays(dayOf(new Date()), 300) };

const insertSql = (table, rows) => {
  if (rows.length === 0) return '';
  const columns = Object.keys(rows[0]);
  const json = JSON.stringify(rows).replaceAll("'", "''");
  return `INSERT INTO ${table} (${columns}) SELECT ${columns.map((name) => `value ->> '${name}'`)} FROM json_each('${json}');`;
};

const rowsOf = ({ items, listRows, meals, language, seed }) => {
  const { recipes } = loadCatalogue();
  const today = dayOf(new Date());
  const now = new Date().toISOString();
  const cookedWith = recipes.flatMap(({ ingredients }) => ingredients.map(({ code }) => code));
  const draw = (count, rowOf) =>
    fc.sample(fc.nat(), { seed, numRuns: count, unbiased: true }).map((number, at) => {
      const codes = at % 4 === 3 ? ingredientCodes : cookedWith;
      const food = describeIngredient(codes[number % codes.length]);
      return {
        id: `seeded-${at}`,
        ...rowOf({ at, number, food, recipe: recipes[number % recipes.length] }),
      };
    });

  return {
    settings: [{ id: 'entitlement', value: { ...PURCHASE, active: true, checkedAt: now } }],
    inventory: draw(items, ({ number, food }) => ({
      name: food.names[language],
      ingredientCode: food.code,
      location: food.place,
      quantity: 50 + (number % 451),
      unit: 'g',
      initialQuantity: 500,
      expiresOn: addDays(today, (number % 40) - 2),
      expiryEstimated: number % 2,
      remind: 1,
      source: 'manual',
      createdAt: now,
      updatedAt: now,
    })),
    shopping: draw(listRows, ({ number, food, recipe }) => ({
      name: food.names[language],
      ingredientCode: food.code,
      section: food.section,
      needs: [{ recipeId: recipe.id, title: recipe.text[language].title, amount: 200, unit: 'g' }],
      bought: Number(number % 5 === 0),
      createdAt: now,
    })),
    meals: draw(meals, ({ at, recipe }) => ({
      type: 'home',
      slot: SLOTS[at % MEALS_A_DAY],
      title: recipe.text[language].title,
      recipeId: recipe.id,
      kcal: recipe.kcalPerServing,
      eatenAt: `${addDays(today, -1 - Math.floor(at / MEALS_A_DAY))}T12:00:00.000Z`,
    })),
    weights: draw(Math.ceil(meals / 20), ({ at, number }) => ({
      kg: 70 + (number % 30) / 10,
      measuredAt: `${addDays(today, -7 * at - 1)}T07:00:00.000Z`,
      source: 'manual',
    })),
  };
};

// Runs in the page. The rows ride on the app's own first migration.
const plantInPage = ({ sql, storage }) => {
  if (localStorage.getItem('seeded')) return;
  Object.entries({ ...storage, seeded: true }).forEach(([key, value]) =>
    localStorage.setItem(key, JSON.stringify(value)),
  );
  const { postMessage } = window.Worker.prototype;
  window.Worker.prototype.postMessage = function post(message) {
    if (message.data?.source?.includes('PRAGMA user_version = 1')) message.data.source += sql;
    return postMessage.call(this, message);
  };
};

/** Makes a fresh install open as that of a subscriber with this many records, drawn from a seed. */
export const seedStore = (page, { language = 'en', seed = 1, ...sizes }) =>
  page.addInitScript(plantInPage, {
    sql: Object.entries(rowsOf({ language, seed, ...sizes }))
      .map(([table, rows]) => insertSql(table, rows))
      .join(''),
    storage: {
      device: { language, stage: 'done' },
      'sandbox-purchase': PURCHASE,
    },
  });
