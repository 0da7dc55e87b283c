import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { mayUseCamera, openCameraSettings } from '../../store/photos';
import Button from './Button';
import Notice from './Notice';

/** Calls `onPick` with 'camera' or 'library'. A refused camera gets a way to the phone's settings. */
const PictureSources = ({ onPick, isMain, disabled }) => {
  const t = useWords();
  const [isRefused, setRefused] = useState(false);
  const takePhoto = async () => {
    const isAllowed = await mayUseCamera();
    setRefused(!isAllowed);
    if (isAllowed) await onPick('camera');
  };
  return (
    <View style={layout.stack}>
      {isRefused && (
        <Notice tone="soon" icon="camera-outline" message={t('photo.noCamera')}>
          <Button kind="quiet" title={t('common.openSettings')} onPress={openCameraSettings} />
        </Notice>
      )}
      <Button
        kind={isMain && !isRefused ? 'primary' : 'secondary'}
        icon="camera-outline"
        title={t('photo.take')}
        disabled={disabled}
        onPress={takePhoto}
      />
      <Button
        kind={isMain && isRefused ? 'primary' : 'secondary'}
        icon="images-outline"
        title={t('photo.choose')}
        disabled={disabled}
        onPress={() => onPick('library')}
      />
    </View>
  );
};

export default PictureSources;
