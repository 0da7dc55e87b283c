import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { corners, sizes } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { pickMealPhoto, releasePhotos } from '../../store/photos';
import Button from '../common/Button';
import FieldFrame from '../common/FieldFrame';
import PictureSources from '../common/PictureSources';
import MealPhoto from './MealPhoto';

/** `onBusy` says when a photo is on its way, so that the form isn't saved without it. */
const PhotoField = ({ path, onChange, isBusy, onBusy }) => {
  const t = useWords();
  const navigation = useNavigation();
  const [hasFailed, setFailed] = useState(false);

  const pick = async (source) => {
    setFailed(false);
    onBusy(true);
    try {
      const picked = await pickMealPhoto(source);
      if (!navigation.isFocused()) await releasePhotos([picked]);
      else if (picked) onChange(picked);
    } catch {
      setFailed(true);
    }
    onBusy(false);
  };

  return (
    <FieldFrame label={t('log.photo')} error={hasFailed && t('photo.failed')}>
      {path && (
        <>
          <MealPhoto path={path} alt={t('log.photoOfMeal')} style={styles.photo} />
          <Button
            kind="quiet"
            icon="trash-outline"
            title={t('log.removePhoto')}
            onPress={() => onChange(null)}
          />
        </>
      )}
      <PictureSources onPick={pick} disabled={isBusy} />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  photo: { height: sizes.hero, borderRadius: corners.md },
});

export default PhotoField;
