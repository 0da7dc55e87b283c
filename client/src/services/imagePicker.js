import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

const LAUNCHERS = { camera: launchCameraAsync, library: launchImageLibraryAsync };
const JPEG_QUALITY = 0.8;

/** Asks if it never has. The library needs no leave: the phone's picker hands over one picture. */
export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

export const openCameraSettings = () => Linking.openSettings();

/** A picture `{ uri, width, height }` from the 'camera' or 'library'; null if the cook backs out. */
export const pickImage = async (source) => {
  const { assets } = await LAUNCHERS[source]({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0] ?? null;
};

/**
 * The picture as an upright JPEG `{ uri, base64 }`, without the place where it was taken. The limit
 * is on its area, not on a side, so that a long receipt keeps its width.
 */
export const encodeJpeg = async ({ uri, width, height }, { mostPixels, base64 = false }) => {
  const context = ImageManipulator.manipulate(uri);
  const scale = Math.sqrt(mostPixels / (width * height));
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    image.release();
    context.release();
  }
};
