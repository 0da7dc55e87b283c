import Page from '../components/common/Page';
import { useWords } from '../hooks/useWords';

const ListScreen = () => <Page isTab title={useWords()('tabs.list')} />;

export default ListScreen;
