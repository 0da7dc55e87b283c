import { Image } from 'expo-image';
import { usePhotoAddress } from '../../hooks/usePhotoAddress';

// No disk cache: a copy there would outlive the deleted photo.
const MealPhoto = ({ path, alt = '', style }) => (
  <Image
    testID="meal-photo"
    alt={alt}
    source={usePhotoAddress(path)}
    recyclingKey={path}
    cachePolicy="memory"
    contentFit="cover"
    style={style}
  />
);

export default MealPhoto;
