import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Suspense, lazy } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Backdrop from './src/components/common/Backdrop';
import CrashGuard from './src/components/common/CrashGuard';
import { iconFont } from './src/components/common/Icon';
import { typefaces } from './src/constants/tokens';
import LanguageScreen from './src/screens/LanguageScreen';
import { useDevice } from './src/store/device';

// The vocabulary, the database and the screens load behind the first onboarding step.
const Kitchen = lazy(() => import('./src/navigation/Kitchen'));

const FONT_FILES = {
  [typefaces.body]: PlusJakartaSans_500Medium,
  [typefaces.strong]: PlusJakartaSans_700Bold,
  ...iconFont,
};

const App = () => {
  const [fontsReady, fontError] = useFonts(FONT_FILES);
  const stage = useDevice((device) => device.stage);
  const language = useDevice((device) => device.language);
  const isReady = stage && (fontsReady || fontError);

  return (
    <SafeAreaProvider lang={language}>
      <StatusBar style="dark" />
      <CrashGuard>
        <Suspense fallback={<Backdrop />}>
          {!isReady ? <Backdrop /> : stage === 'language' ? <LanguageScreen /> : <Kitchen />}
        </Suspense>
      </CrashGuard>
    </SafeAreaProvider>
  );
};

export default App;
