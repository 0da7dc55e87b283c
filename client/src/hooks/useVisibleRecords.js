import { useNavigation } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { recordsOf, tables } from '../store/tables';

const viewOf = (table, navigation) => {
  let records = recordsOf(table);
  return {
    subscribe: (listener) => {
      const stops = [tables[table].subscribe(listener), navigation.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
    read: () => {
      if (navigation.isFocused()) records = recordsOf(table);
      return records;
    },
  };
};

const whole = (records) => records;

/**
 * A table's records for a screen, or what `select` makes of them. While the screen is out of sight
 * they stand still, and cost nothing.
 */
export const useVisibleRecords = (table, select = whole) => {
  const navigation = useNavigation();
  const { subscribe, read } = useMemo(() => viewOf(table, navigation), [table, navigation]);
  return useSyncExternalStore(subscribe, () => select(read()));
};
