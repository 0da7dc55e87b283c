import { PLACES } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { memoControl } from '../common/memoControl';
import Segments from '../common/Segments';

const PlaceField = ({ value, onChange, places = PLACES }) => {
  const t = useWords();
  const options = places.map((place) => ({ value: place, title: t(`places.${place}`) }));
  return <Segments label={t('item.place')} options={options} value={value} onChange={onChange} />;
};

export default memoControl(PlaceField, 'onChange');
