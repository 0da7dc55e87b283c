import { useWords } from '../../hooks/useWords';
import { SEGMENTS } from '../../utils/narrowInventory';
import { memoControl } from '../common/memoControl';
import Segments from '../common/Segments';

const PlaceSegments = ({ place, counts, onChange }) => {
  const t = useWords();
  const options = SEGMENTS.map((value) => ({
    value,
    title: t(`places.${value}`),
    detail: counts[value],
  }));
  return <Segments label={t('item.place')} options={options} value={place} onChange={onChange} />;
};

export default memoControl(PlaceSegments, 'onChange');
