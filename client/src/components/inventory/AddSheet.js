import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useOnline } from '../../store/connection';
import { closeSheet } from '../../store/sheet';
import { goTo } from '../../utils/navigate';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Touchable from '../common/Touchable';
import Words from '../common/Words';

const Tile = ({ title, icon, tone, screen, disabled }) => (
  <Touchable
    label={title}
    disabled={disabled}
    onPress={() => {
      closeSheet();
      goTo(screen);
    }}
    style={[layout.centred, styles.tile, { backgroundColor: tones[tone].ground }]}
  >
    <Icon name={icon} size={space.xl} colour={tones[tone].text} />
    <Words variant="label" centred>
      {title}
    </Words>
  </Touchable>
);

const AddSheet = () => {
  const t = useWords();
  const online = useOnline();
  return (
    <>
      <Words variant="title">{t('inventory.addFood')}</Words>
      <View style={styles.tiles}>
        <Tile
          title={t('inventory.addManually')}
          icon="create-outline"
          tone="good"
          screen="ItemEditor"
        />
        <Tile
          title={t('inventory.scanReceipt')}
          icon="receipt-outline"
          tone="info"
          screen="ReceiptScan"
          disabled={!online}
        />
      </View>
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          tone="soon"
          message={t('inventory.scanNeedsConnection')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.snug },
  tile: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: corners.lg,
  },
});

export default AddSheet;
