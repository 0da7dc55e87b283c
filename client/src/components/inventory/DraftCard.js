import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import MomentField from '../common/MomentField';
import Notice from '../common/Notice';
import TextField from '../common/TextField';
import Words from '../common/Words';
import PlaceField from './PlaceField';
import TakenAs from './TakenAs';

/** One line under review, from a pasted list or a receipt. `printed` is how the receipt had it. */
const DraftCard = ({ line, onChange, onRemove }) => {
  const t = useWords();
  const { key, values, draft, errors, printed, isFlagged } = line;
  return (
    <Card testID="draft" style={styles.card}>
      {printed && (
        <Words variant="small" muted>
          {printed}
        </Words>
      )}
      {isFlagged && values.code === null && (
        <Notice tone="soon" icon="flag" message={t('review.flagged')} />
      )}
      <View style={styles.name}>
        <TextField
          label={t('item.name')}
          value={values.name}
          error={errors?.name && t(errors.name)}
          autoCorrect={false}
          onChangeText={(name) => onChange(key, { name, code: undefined })}
          style={layout.fill}
        />
        <IconButton
          icon="trash-outline"
          colour={tones.bad.text}
          label={t('review.removeLine', { name: draft.name || printed })}
          onPress={() => onRemove(key)}
        />
      </View>
      {draft.name !== '' && <TakenAs draft={draft} onCorrect={(code) => onChange(key, { code })} />}
      <PlaceField value={draft.location} onChange={(location) => onChange(key, { location })} />
      <MomentField
        label={t(draft.expiryEstimated ? 'review.suggestedExpiry' : 'item.expiryDate')}
        value={draft.expiresOn}
        error={errors?.dueOn && t(errors.dueOn)}
        onChange={(dueOn) => onChange(key, { dueOn })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.snug },
  name: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
});

export default memo(DraftCard);
