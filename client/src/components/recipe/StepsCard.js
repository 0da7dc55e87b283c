import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import Words from '../common/Words';

const StepsCard = ({ instructions }) => {
  const t = useWords();
  const [done, setDone] = useState({});
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card title={t('recipe.steps')}>
      {instructions
        .split('\n')
        .filter(Boolean)
        .map((step, at) => (
          <CheckRow
            key={at}
            mark={at + 1}
            label={step}
            checked={Boolean(done[at])}
            onChange={(checked) => setDone({ ...done, [at]: checked })}
          >
            <Words muted={done[at]} style={done[at] && styles.done}>
              {step}
            </Words>
          </CheckRow>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});

export default StepsCard;
