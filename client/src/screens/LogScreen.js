import Page from '../components/common/Page';
import { useWords } from '../hooks/useWords';

const LogScreen = () => <Page isTab title={useWords()('tabs.log')} />;

export default LogScreen;
