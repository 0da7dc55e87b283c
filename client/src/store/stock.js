import { surveyStock } from '@meal-planner/kitchen';
import { rememberLast } from '../utils/rememberLast';
import { currentDay } from './clock';
import { currentPreferences } from './preferences';
import { recordsOf } from './tables';

export const stockOf = rememberLast(surveyStock);

export const currentStock = () =>
  stockOf(recordsOf('inventory'), currentPreferences(), currentDay());
