import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useInventoryView } from '../../hooks/useInventoryView';
import { useVisibleRecords } from '../../hooks/useVisibleRecords';
import { useToday } from '../../store/clock';
import { SEGMENTS } from '../../utils/narrowInventory';
import InventoryHeader from './InventoryHeader';
import PlacePane from './PlacePane';

// After a change, the segments out of sight catch up one at a time.
const FIRST_REST_MS = 200;
const NEXT_REST_MS = 80;

const InventoryList = ({ reminded }) => {
  const view = useInventoryView(useVisibleRecords('inventory'), useToday(), reminded);
  return (
    <>
      <InventoryHeader view={view} />
      <View style={layout.fill}>
        {SEGMENTS.map((segment, at) => (
          <PlacePane
            key={segment}
            place={segment}
            listing={view.listingOf(segment)}
            isShown={segment === view.shownSegment}
            restMs={FIRST_REST_MS + at * NEXT_REST_MS}
            onShowEverything={view.showEverything}
          />
        ))}
      </View>
    </>
  );
};

export default InventoryList;
