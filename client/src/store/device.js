import { languageOfTag } from '@meal-planner/kitchen/terms.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { translatorFor } from '../locales/translator';

const KEY = 'device';

const firstLaunch = () => ({
  language:
    getLocales()
      .map(({ languageTag }) => languageOfTag(languageTag))
      .find(Boolean) ?? 'en',
  stage: 'language',
  hasAskedToNotify: false,
});

/**
 * What the app needs before its database: the language, and how far onboarding has come
 * ('language', 'preferences' or 'done'; null until read).
 */
export const useDevice = create(() => ({ ...firstLaunch(), stage: null }));

AsyncStorage.getItem(KEY)
  .then(JSON.parse)
  .catch(() => null)
  .then((saved) => useDevice.setState({ ...firstLaunch(), ...saved }));

const change = (values) => {
  useDevice.setState(values);
  return AsyncStorage.setItem(KEY, JSON.stringify(useDevice.getState()));
};

export const chooseLanguage = (language) => change({ language });

export const reachStage = (stage) => change({ stage });

export const noteAskedToNotify = () => change({ hasAskedToNotify: true });

export const forgetDevice = async () => {
  await AsyncStorage.removeItem(KEY);
  useDevice.setState(firstLaunch());
};

export const currentTranslator = () => translatorFor(useDevice.getState().language);
