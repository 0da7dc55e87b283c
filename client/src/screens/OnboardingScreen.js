import { useState } from 'react';
import AllergenChips from '../components/preferences/AllergenChips';
import DietChips from '../components/preferences/DietChips';
import DislikesField from '../components/preferences/DislikesField';
import OnboardingStep from '../components/preferences/OnboardingStep';
import { useBackKey } from '../hooks/useBackKey';
import { useWords } from '../hooks/useWords';
import { reachStage } from '../store/device';
import { addTypedDislikes } from '../store/preferences';

const OnboardingScreen = () => {
  const { language } = useWords();
  const [step, setStep] = useState('allergens');
  const [text, setText] = useState('');
  // This also writes the Preferences record for a cook who chose nothing.
  const finishWith = async (typed) =>
    (await addTypedDislikes(typed, language)) && reachStage('done');

  const steps = {
    allergens: {
      onBack: () => reachStage('language'),
      onNext: () => setStep('diet'),
      children: <AllergenChips />,
    },
    diet: {
      onBack: () => setStep('allergens'),
      onNext: () => setStep('dislikes'),
      children: <DietChips />,
    },
    dislikes: {
      onBack: () => setStep('diet'),
      onNext: () => finishWith(text),
      onSkip: () => finishWith(''),
      children: <DislikesField text={text} onText={setText} />,
    },
  };
  useBackKey(steps[step].onBack);
  return <OnboardingStep step={step} {...steps[step]} />;
};

export default OnboardingScreen;
