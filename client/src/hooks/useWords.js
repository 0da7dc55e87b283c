import { translatorFor } from '../locales/translator';
import { useDevice } from '../store/device';

/** The `t` of the chosen language; the component follows a change of it. */
export const useWords = () => translatorFor(useDevice((device) => device.language));
