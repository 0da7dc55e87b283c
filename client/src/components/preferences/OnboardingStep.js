import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, sizes, space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import Card from '../common/Card';
import Page from '../common/Page';
import Words from '../common/Words';

const STEPS = ['language', 'allergens', 'diet', 'dislikes'];

/** One question of the first launch. Choices save as they are tapped, so Skip only moves on. */
const OnboardingStep = ({ step, onBack, onNext, onSkip = onNext, children }) => {
  const t = useWords();
  const position = STEPS.indexOf(step);
  return (
    <Page
      onBack={onBack}
      actions={<Button kind="quiet" title={t('onboarding.skip')} onPress={onSkip} />}
      footer={
        <Button
          title={t(position === STEPS.length - 1 ? 'onboarding.finish' : 'onboarding.next')}
          onPress={onNext}
          style={layout.fill}
        />
      }
    >
      <View
        role="progressbar"
        aria-label={t('onboarding.progress')}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={position + 1}
        style={layout.row}
      >
        {STEPS.map((each, at) => (
          <View key={each} style={[styles.stage, at <= position && styles.reached]} />
        ))}
      </View>
      <Card kind="frosted" style={styles.card}>
        <Words variant="display">{t(`onboarding.${step}.title`)}</Words>
        <Words muted>{t(`onboarding.${step}.hint`)}</Words>
        {children}
      </Card>
    </Page>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    height: sizes.bar,
    borderRadius: corners.round,
    backgroundColor: palette.white,
  },
  reached: { backgroundColor: palette.green },
  card: { gap: space.md, paddingVertical: space.lg },
});

export default OnboardingStep;
