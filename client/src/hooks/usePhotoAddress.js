import { useEffect, useState } from 'react';
import { photoAddress } from '../store/photos';

/** Where a kept photo can be loaded from; null until that is known, or if the photo is gone. */
export const usePhotoAddress = (path) => {
  const [found, setFound] = useState(null);
  useEffect(() => {
    let isWanted = true;
    photoAddress(path)
      .catch(() => null)
      .then((address) => isWanted && setFound({ path, address }));
    return () => {
      isWanted = false;
    };
  }, [path]);
  return found?.path === path ? found.address : null;
};
