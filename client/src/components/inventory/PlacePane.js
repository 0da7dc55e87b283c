import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIdleValue } from '../../hooks/useIdleValue';
import ItemRows from './ItemRows';

// Written inline, as the navigator writes it for a covered tab: the web page's CSS knows it by that.
const BEHIND = { zIndex: -1 };

/**
 * One segment's rows. They stay drawn behind the chosen segment's, so that a switch has nothing to
 * render; there they catch up with `listing` when it has stood for `restMs`.
 */
const PlacePane = ({ place, listing, isShown, restMs, onShowEverything }) => {
  const drawn = useIdleValue(listing, isShown, restMs);
  // A tap on iOS's status bar works only if a single list answers to it.
  const scrollsToTop = Platform.OS === 'ios' && isShown;
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isShown && [styles.unseen, BEHIND]]}
    >
      {drawn && (
        <ItemRows
          place={place}
          {...drawn}
          scrollsToTop={scrollsToTop}
          onShowEverything={onShowEverything}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
});

export default memo(PlacePane);
