import { FlashList } from '@shopify/flash-list';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';

// Anchored to what is in view, the list would put a new first row off screen.
const NO_ANCHOR = { disabled: true };
const idOf = ({ id }) => id;

/** A long list that fills a page. It takes FlashList's props. */
const RowList = (props) => (
  <FlashList
    keyExtractor={idOf}
    drawDistance={space.xxl}
    maintainVisibleContentPosition={NO_ANCHOR}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.listContent}
    {...props}
  />
);

export default RowList;
