import { purchaseDayOf, receiptExpiry } from '@meal-planner/kitchen';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { currentDay } from '../../store/clock';
import { reviewStartOf } from '../../store/receipts';
import { formatDay } from '../../utils/formatDay';
import Notice from '../common/Notice';
import DraftReview from '../inventory/DraftReview';

const ReceiptReview = ({ receipt: { lines, purchasedOn, isPartial } }) => {
  const t = useWords();
  const [boughtOn] = useState(() => purchaseDayOf(purchasedOn, currentDay()));
  const estimate = useCallback(
    (draft, { scanned }) => receiptExpiry(scanned, draft, boughtOn),
    [boughtOn],
  );
  const basis =
    boughtOn === purchasedOn
      ? t('receipt.countedFromPurchase', { day: formatDay(boughtOn, t.language) })
      : t('receipt.countedFromToday');
  return (
    <DraftReview
      source="receipt"
      starts={lines.map((line) => reviewStartOf(line, t.language))}
      estimate={estimate}
      header={
        <View style={styles.header}>
          {isPartial && <Notice icon="alert-circle-outline" message={t('receipt.partial')} />}
          <Notice icon="calendar-outline" message={basis} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: space.snug, paddingBottom: space.snug },
});

export default ReceiptReview;
