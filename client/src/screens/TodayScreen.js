import { View } from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import MealSlot from '../components/today/MealSlot';
import UseSoonStrip from '../components/today/UseSoonStrip';
import WishBar from '../components/today/WishBar';
import { layout } from '../constants/layout';
import { useTodaysMeals } from '../hooks/useTodaysMeals';
import { useTouchHold } from '../hooks/useTouchHold';
import { useWords } from '../hooks/useWords';
import { goTo, goToTab } from '../utils/navigate';

const TodayScreen = () => {
  const t = useWords();
  const [isTouched, touchHandlers] = useTouchHold();
  const { meals, wish, items, hasCache, isLoading, isOffline, retry } = useTodaysMeals(isTouched);

  return (
    <Page
      isTab
      title={t('today.title')}
      actions={
        <IconButton
          icon="search"
          kind="soft"
          label={t('search.title')}
          onPress={() => goTo('Search')}
        />
      }
    >
      {isOffline && hasCache && (
        <Notice icon="cloud-offline-outline" tone="soon" message={t('today.offline')} />
      )}
      {items.length === 0 && (
        <Notice icon="basket-outline" message={t('today.emptyHint')}>
          <Button
            kind="quiet"
            title={t('inventory.addFood')}
            onPress={() => goToTab('Inventory')}
          />
        </Notice>
      )}
      <UseSoonStrip items={items} meals={meals} />
      <WishBar wish={wish} />
      {isOffline && !hasCache ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('today.noIdeasYet')}
          message={t('common.checkConnection')}
        >
          <Button title={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <View style={layout.looseStack} {...touchHandlers}>
          {meals.map((meal) => (
            <MealSlot
              key={meal.slot}
              meal={meal}
              mood={wish.mood}
              isLoading={isLoading && !meal.pick}
              isOffline={isOffline}
            />
          ))}
        </View>
      )}
    </Page>
  );
};

export default TodayScreen;
