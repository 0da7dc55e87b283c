import Page from '../components/common/Page';
import BoughtActions from '../components/list/BoughtActions';
import ListLineField from '../components/list/ListLineField';
import SectionedRows from '../components/list/SectionedRows';
import { useVisibleRecords } from '../hooks/useVisibleRecords';
import { useWords } from '../hooks/useWords';

const ListScreen = () => {
  const t = useWords();
  const rows = useVisibleRecords('shopping');
  const bought = rows.filter((row) => row.bought).length;
  return (
    <Page
      isTab
      hasList
      title={t('tabs.list')}
      footer={bought > 0 && <BoughtActions bought={bought} total={rows.length} />}
    >
      <ListLineField />
      <SectionedRows rows={rows} />
    </Page>
  );
};

export default ListScreen;
