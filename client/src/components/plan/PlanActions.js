import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { useCookingHistory } from '../../store/meals';
import { autoFillWeek, weekPurchases } from '../../store/plan';
import { showToast, showUndoToast } from '../../store/toast';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { addToList } from '../recipe/ingredientActions';

/** Auto-fill and the week's shopping. Says so when the last auto-fill fell short. */
const PlanActions = ({ week }) => {
  const t = useWords();
  const history = useCookingHistory();
  const [isFilling, setFilling] = useState(false);
  const [lastFill, setLastFill] = useState(null);
  const emptyCount = week.filter(({ recipeId }) => !recipeId).length;

  const fill = async () => {
    if (emptyCount === 0) return showToast(t('plan.alreadyFull'));
    setFilling(true);
    const result = await autoFillWeek();
    setFilling(false);
    setLastFill(result);
    const count = result?.saved.changes.plan.put.length;
    return count > 0 && showUndoToast(t('plan.filled', { count }), result.saved);
  };
  const shortfall =
    lastFill?.stillEmpty === emptyCount &&
    (lastFill.isFresh
      ? emptyCount > 0 && t('plan.leftEmpty', { count: emptyCount })
      : t('plan.noServer'));

  return (
    <View style={[layout.fill, layout.stack]}>
      {shortfall && !isFilling && <Notice tone="soon" message={shortfall} />}
      <View style={layout.row}>
        <Button
          kind="secondary"
          title={t('plan.addMissing')}
          disabled={!week.some(({ recipe }) => recipe)}
          onPress={() => addToList(weekPurchases(history))}
          style={layout.fill}
        />
        <Button
          title={t(isFilling ? 'plan.filling' : 'plan.autoFill')}
          disabled={isFilling}
          onPress={fill}
          style={layout.fill}
        />
      </View>
    </View>
  );
};

export default PlanActions;
