import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export const useOnBlur = (listener) => {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', listener), [navigation, listener]);
};
