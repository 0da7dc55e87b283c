import { Image } from 'expo-image';

/** A decorative picture that fills its frame: a bundled asset, or an address. */
const Picture = ({ source, style }) => (
  <Image source={source} recyclingKey={String(source)} contentFit="cover" style={style} />
);

export default Picture;
