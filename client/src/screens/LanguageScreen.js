import LanguageChips from '../components/preferences/LanguageChips';
import OnboardingStep from '../components/preferences/OnboardingStep';
import { reachStage } from '../store/device';

const LanguageScreen = () => (
  <OnboardingStep step="language" onNext={() => reachStage('preferences')}>
    <LanguageChips />
  </OnboardingStep>
);

export default LanguageScreen;
