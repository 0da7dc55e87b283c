import { announcementId, recipesOfRow } from '@meal-planner/kitchen';
import { shareJson } from '../services/files';
import { quantityTextOf } from '../utils/listWording';
import { currentDay } from './clock';
import { currentTranslator } from './device';
import { likesById } from './likes';
import { currentPreferences } from './preferences';
import { recordsOf, tables } from './tables';
import { showToast } from './toast';

const FORMAT_VERSION = 1;

const exportedRow = (row, language) => {
  const recipes = recipesOfRow(row);
  return {
    ...row,
    quantityText: quantityTextOf(row, language),
    recipeId: recipes[0]?.recipeId ?? null,
    recipeTitle: recipes.map(({ title }) => title).join(', ') || null,
  };
};

/** Every record. A table that isn't named here goes out as it is, so a new one can't be forgotten. */
export const exportOfRecords = (language) => {
  const { inventory, shopping, meals, likes, settings, recipes, ...others } = Object.fromEntries(
    Object.keys(tables).map((table) => [table, recordsOf(table)]),
  );
  const announced = new Map(others.announcements.map((record) => [record.id, record]));
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    inventory: inventory.map((item) => ({
      ...item,
      notificationId: announced.get(announcementId(item))?.notificationId ?? null,
    })),
    list: shopping.map((row) => exportedRow(row, language)),
    logs: meals,
    preferences: {
      ...currentPreferences(),
      language,
      learnedLikes: Object.fromEntries(likesById(likes)),
    },
    ...others,
    recipes: recipes.map(({ recipe, ...cached }) => ({ ...recipe, ...cached })),
    settings: Object.fromEntries(
      settings.filter(({ id }) => id !== 'preferences').map(({ id, value }) => [id, value]),
    ),
  };
};

export const exportData = async () => {
  const t = currentTranslator();
  try {
    const text = JSON.stringify(exportOfRecords(t.language), null, 2);
    await shareJson(`meal-planner-${currentDay()}.json`, text);
  } catch {
    showToast(t('data.exportFailed'), { tone: 'bad' });
  }
};
