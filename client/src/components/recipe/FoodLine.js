import { View } from 'react-native';
import { layout } from '../../constants/layout';
import FoodArt from '../common/FoodArt';
import Words from '../common/Words';

/** A food with a line of facts under its name. Its children are actions, at the end. */
const FoodLine = ({ code, name, facts, colour, children }) => (
  <View style={layout.row}>
    <FoodArt code={code} />
    <View style={layout.fill}>
      <Words variant="label">{name}</Words>
      {Boolean(facts) && (
        <Words variant="small" muted colour={colour}>
          {facts}
        </Words>
      )}
    </View>
    {children}
  </View>
);

export default FoodLine;
