import { Suspense, lazy, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { sizes } from '../../constants/tokens';
import { joinFacts } from '../../utils/wording';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Words from '../common/Words';

const TrendChart = lazy(() => import('./TrendChart'));

/** A chart of `lines`, each `{ name, values, colour, isDashed, summary }`, with the same in words. */
const TrendCard = ({ title, lines, ...chart }) => {
  const [width, setWidth] = useState(0);
  const drawn = lines.filter(({ values }) => values.some((value) => value !== null));
  const label = joinFacts([title, ...drawn.flatMap(({ name, summary }) => [name, summary])]);
  return (
    <Card kind="outlined" title={title}>
      {drawn.length > 0 && (
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Suspense>
            {width > 0 && <TrendChart {...chart} lines={drawn} width={width} label={label} />}
          </Suspense>
        </View>
      )}
      {lines.map(({ name, colour, isDashed, summary }) => (
        <View key={name} style={layout.row}>
          <Icon name={isDashed ? 'ellipsis-horizontal' : 'remove'} colour={colour} />
          <View style={layout.fill}>
            <Words variant="label">{name}</Words>
            <Words variant="small" muted>
              {summary}
            </Words>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { height: sizes.chart },
});

export default TrendCard;
