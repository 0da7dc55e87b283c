import { StyleSheet, View } from 'react-native';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import Words from '../components/common/Words';
import { layout } from '../constants/layout';
import { corners, palette, shadows, sizes, space, tones } from '../constants/tokens';
import { useWords } from '../hooks/useWords';

const TABS = {
  Today: { key: 'tabs.today', icon: 'restaurant', restingIcon: 'restaurant-outline' },
  Inventory: { key: 'tabs.inventory', icon: 'basket', restingIcon: 'basket-outline' },
  List: { key: 'tabs.list', icon: 'cart', restingIcon: 'cart-outline' },
  Log: { key: 'tabs.log', icon: 'book', restingIcon: 'book-outline' },
  More: { key: 'tabs.more', icon: 'grid', restingIcon: 'grid-outline' },
};

const TabBar = ({ state, navigation, insets }) => {
  const t = useWords();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, at) => {
        const { key, icon, restingIcon } = TABS[name];
        const isCurrent = at === state.index;
        const colour = isCurrent ? tones.good.text : palette.muted;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            label={t(key)}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={[layout.centred, styles.tab]}
          >
            <View style={[styles.pill, isCurrent && styles.current]}>
              <Icon name={isCurrent ? icon : restingIcon} colour={colour} />
            </View>
            <Words variant="tab" centred colour={colour} maxFontSizeMultiplier={1}>
              {t(key)}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: palette.white, boxShadow: shadows.raised },
  tab: { flex: 1, minHeight: sizes.tabBar, gap: space.hair },
  pill: { paddingHorizontal: space.md, paddingVertical: space.hair, borderRadius: corners.round },
  current: { backgroundColor: tones.good.ground },
});

export default TabBar;
