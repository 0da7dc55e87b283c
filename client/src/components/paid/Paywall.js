import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useAnswer } from '../../hooks/useAnswer';
import { useWords } from '../../hooks/useWords';
import { buyPlan, loadOffers, restorePurchase } from '../../store/entitlement';
import { showToast } from '../../store/toast';
import { goBack } from '../../utils/navigate';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Page from '../common/Page';
import RoundIcon from '../common/RoundIcon';
import Segments from '../common/Segments';
import Words from '../common/Words';
import { askSandbox } from './askSandbox';
import { PAID_FEATURES } from './features';

const SETBACK_TONES = { cancelled: 'info', nothing: 'info', failed: 'bad', unreachable: 'bad' };

const Paywall = ({ onUnlocked }) => {
  const t = useWords();
  const [plan, setPlan] = useState('monthly');
  const [outcome, setOutcome] = useState(null);
  const { answer: offers = [], hasFailed } = useAnswer(
    useCallback(() => loadOffers(t.language), [t.language]),
  );
  const setback = hasFailed ? 'unreachable' : outcome;

  const attempt = async (action) => {
    setOutcome(null);
    const result = await action();
    setOutcome(result);
    if (result !== 'unlocked') return;
    showToast(t('paid.unlocked'));
    onUnlocked?.();
  };

  return (
    <Page
      title={t('paid.title')}
      onBack={goBack}
      footer={
        <View style={[layout.fill, layout.stack]}>
          {SETBACK_TONES[setback] && (
            <Notice tone={SETBACK_TONES[setback]} message={t(`paid.outcomes.${setback}`)} />
          )}
          <View style={layout.row}>
            <Button
              kind="secondary"
              title={t('paid.restore')}
              onPress={() => attempt(restorePurchase)}
              style={layout.fill}
            />
            <Button
              title={t('paid.buy')}
              disabled={offers.length === 0}
              onPress={() => attempt(() => buyPlan(plan, askSandbox))}
              style={layout.fill}
            />
          </View>
        </View>
      }
    >
      <Card title={t('paid.pitch')}>
        {PAID_FEATURES.map(({ icon, tone, title, detail }) => (
          <View key={title} style={layout.row}>
            <RoundIcon icon={icon} tone={tone} />
            <View style={layout.fill}>
              <Words variant="label">{t(title)}</Words>
              <Words variant="small" muted>
                {t(detail)}
              </Words>
            </View>
          </View>
        ))}
      </Card>
      <Card title={t('paid.offers')}>
        <Segments
          label={t('paid.offers')}
          value={plan}
          onChange={setPlan}
          options={offers.map((offer) => ({
            value: offer.plan,
            title: t(`paid.plans.${offer.plan}`),
            detail: t(`paid.prices.${offer.plan}`, { price: offer.price }),
          }))}
        />
        {offers.some(({ isSample }) => isSample) && (
          <Notice icon="flask-outline" tone="soon" message={t('paid.samplePrices')} />
        )}
        <Words variant="small" muted>
          {t('paid.staysFree')}
        </Words>
      </Card>
    </Page>
  );
};

export default Paywall;
