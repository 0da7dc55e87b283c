import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import Words from '../common/Words';
import { clearBoughtRows, moveBoughtRows } from './listActions';

const BoughtActions = ({ bought, total }) => {
  const t = useWords();
  return (
    <View style={[layout.fill, layout.tightStack]}>
      <View style={layout.row}>
        <Words variant="label" style={layout.fill}>
          {t('list.boughtCount', { bought, total })}
        </Words>
        <Button
          kind="quiet"
          title={t('list.clearBought')}
          onPress={clearBoughtRows}
          style={layout.shrink}
        />
      </View>
      <Button icon="basket-outline" title={t('list.moveBought')} onPress={moveBoughtRows} />
    </View>
  );
};

export default BoughtActions;
