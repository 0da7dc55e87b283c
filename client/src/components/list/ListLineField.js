import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useListLine } from '../../hooks/useListLine';
import { useSinglePress } from '../../hooks/useSinglePress';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import ChipStrip from '../common/ChipStrip';
import FieldFrame from '../common/FieldFrame';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';
import FoodChips from '../inventory/FoodChips';
import { listOwnFood } from './listActions';

const ListLineField = () => {
  const t = useWords();
  const { line, error, offers, setLine, submit } = useListLine(listOwnFood);
  const addLine = useSinglePress(submit);
  return (
    <Card style={styles.card}>
      <FieldFrame label={t('list.addItem')} error={error}>
        <View style={layout.row}>
          <TextField
            aria-label={t('list.addItem')}
            aria-invalid={Boolean(error)}
            placeholder={t('list.placeholder')}
            value={line}
            onChangeText={setLine}
            onSubmitEditing={addLine}
            autoCorrect={false}
            blurOnSubmit={false}
            submitBehavior="submit"
            enterKeyHint="done"
            style={layout.fill}
          />
          <IconButton icon="add" kind="primary" label={t('common.add')} onPress={addLine} />
        </View>
      </FieldFrame>
      {offers.length > 0 && (
        <ChipStrip>
          <FoodChips
            foods={offers}
            labelOf={(name) => t('list.addNamed', { name })}
            onPick={submit}
          />
        </ChipStrip>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.snug, marginHorizontal: space.md },
});

export default memo(ListLineField);
