import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import Card from '../common/Card';
import Words from '../common/Words';

const ScanProgress = ({ stage, onCancel }) => {
  const t = useWords();
  const doing = t(`receipt.stages.${stage}`);
  return (
    <Card>
      <ActivityIndicator size="large" color={palette.deepGreen} aria-label={doing} />
      <Words variant="strong" centred aria-live="polite">
        {doing}
      </Words>
      <Button kind="secondary" title={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
};

export default ScanProgress;
