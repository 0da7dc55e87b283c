import Paywall from '../components/paid/Paywall';
import { goBack } from '../utils/navigate';

const PaywallScreen = () => <Paywall onUnlocked={goBack} />;

export default PaywallScreen;
