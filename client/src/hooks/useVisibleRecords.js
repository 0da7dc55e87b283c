import { useIsFocused } from '@react-navigation/native';
import { useRecords } from '../store/tables';
import { useHeldValue } from './useHeldValue';

/** A table's records for a screen. While the screen is out of sight they stand still, and cost nothing. */
export const useVisibleRecords = (table) => useHeldValue(useRecords(table), !useIsFocused());
