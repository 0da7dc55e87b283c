import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useClock } from '../../store/clock';
import { markRemindersSeen, wordReminder } from '../../store/reminders';
import { useRecords } from '../../store/tables';
import { goToTab } from '../../utils/navigate';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';

/** In a browser, the reminders whose moment has come, until they are opened or closed. */
const DueReminders = () => {
  const t = useWords();
  const { now, today } = useClock();
  const due = useRecords('announcements').filter(
    ({ at, seen, expiresOn }) => !seen && at <= now && expiresOn >= today,
  );
  const inventory = useRecords('inventory');
  const dueDays = new Map(due.map(({ itemId, expiresOn }) => [itemId, expiresOn]));
  const items = inventory.filter(
    ({ id, expiresOn, quantity }) => dueDays.get(id) === expiresOn && quantity > 0,
  );
  if (items.length === 0) return null;

  const open = () => {
    goToTab('Inventory', { reminded: items.map(({ id }) => id) });
    return markRemindersSeen(due);
  };
  return (
    <View style={styles.banner}>
      <Notice tone="soon" icon="notifications" message={wordReminder(t, items, today)}>
        <Button kind="quiet" title={t('reminder.show')} onPress={open} />
        <IconButton
          icon="close"
          label={t('reminder.dismiss')}
          onPress={() => markRemindersSeen(due)}
        />
      </Notice>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { padding: space.xs, backgroundColor: palette.page },
});

export default DueReminders;
