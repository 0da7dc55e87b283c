import { useAccess } from '../../store/entitlement';
import Paywall from './Paywall';

/** The paywall for someone who never paid; for anyone else, `children(canEdit)`. */
const PaidGate = ({ children }) => {
  const access = useAccess();
  return access === 'free' ? <Paywall /> : children(access === 'active');
};

export default PaidGate;
