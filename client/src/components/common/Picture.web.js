import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

const show = ({ target }) => target.removeAttribute('hidden');
const hide = ({ target }) => target.setAttribute('hidden', '');

// expo-image measures its frame as it mounts, which makes the browser lay out every row twice.
const Picture = ({ source, style }) =>
  source
    ? createElement('img', {
        alt: '',
        src: source.uri ?? source,
        draggable: false,
        onLoad: show,
        onError: hide,
        style: [styles.cover, style],
      })
    : null;

const styles = StyleSheet.create({
  cover: { width: '100%', height: '100%', objectFit: 'cover' },
});

export default Picture;
