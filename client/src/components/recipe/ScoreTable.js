import { formatNumber } from '@meal-planner/kitchen';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { pointsInWords, scorePartsOf } from '../../utils/whyWording';
import Words from '../common/Words';

const ScoreTable = ({ assessment }) => {
  const t = useWords();
  return (
    <View style={[layout.tightStack, styles.table]}>
      {scorePartsOf(t, assessment).map(({ title, points }) => (
        <View key={title} style={layout.row}>
          <Words variant="small" style={layout.fill}>
            {title}
          </Words>
          <Words variant="label">{pointsInWords(t, points)}</Words>
        </View>
      ))}
      <View style={layout.row}>
        <Words variant="strong" style={layout.fill}>
          {t('why.score')}
        </Words>
        <Words variant="strong">
          {formatNumber(assessment.score, t.language).replace('-', '−')}
        </Words>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  table: { padding: space.snug, borderRadius: corners.sm, backgroundColor: palette.page },
});

export default ScoreTable;
