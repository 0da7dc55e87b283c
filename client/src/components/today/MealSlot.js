import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { slotLooks, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { dismissDish } from '../../store/dayChoices';
import { openSheet } from '../../store/sheet';
import { showUndoToast } from '../../store/toast';
import Button from '../common/Button';
import RoundIcon from '../common/RoundIcon';
import Words from '../common/Words';
import DishCard from '../recipe/DishCard';
import AlternativesSheet from './AlternativesSheet';
import EmptySlot from './EmptySlot';

const MealSlot = ({ meal, mood, isLoading, isOffline }) => {
  const t = useWords();
  const { slot, pick, alternatives, blocker } = meal;
  const dismiss = async () => {
    const saved = await dismissDish(pick.recipe.id);
    if (saved) showUndoToast(t('today.dismissed', { title: pick.recipe.title }), saved);
  };
  const alternativesButton = alternatives.length > 0 && (
    <Button
      kind="quiet"
      icon="swap-horizontal"
      title={t('today.alternatives')}
      onPress={() => openSheet(AlternativesSheet, { meal, mood })}
    />
  );

  return (
    <View testID={`slot-${slot}`} style={layout.stack}>
      <View style={layout.row}>
        <RoundIcon {...slotLooks[slot]} />
        <Words variant="section" style={layout.fill}>
          {t(`slots.${slot}`)}
        </Words>
        {!pick && alternativesButton}
      </View>
      {pick ? (
        <DishCard assessment={pick} slot={slot} mood={mood}>
          <View style={styles.actions}>
            <Button kind="quiet" icon="close" title={t('today.notToday')} onPress={dismiss} />
            {alternativesButton}
          </View>
        </DishCard>
      ) : (
        <EmptySlot blocker={blocker} isLoading={isLoading} isOffline={isOffline} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});

export default memo(MealSlot);
