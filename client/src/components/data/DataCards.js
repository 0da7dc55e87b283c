import { useWords } from '../../hooks/useWords';
import { exportData } from '../../store/exportData';
import { goTo } from '../../utils/navigate';
import ActionRow from '../common/ActionRow';
import Card from '../common/Card';
import Words from '../common/Words';

const PRIVACY_LINES = ['suggestions', 'search', 'receipt', 'server', 'stays'];

const DataCards = () => {
  const t = useWords();
  return (
    <>
      <Card title={t('data.title')}>
        <ActionRow
          icon="share-outline"
          tone="info"
          title={t('data.export')}
          detail={t('data.exportDetail')}
          onPress={exportData}
        />
        <ActionRow
          icon="trash-outline"
          tone="bad"
          title={t('data.deleteAll')}
          detail={t('data.deleteDetail')}
          onPress={() => goTo('EraseData')}
        />
      </Card>
      <Card title={t('privacy.title')}>
        {PRIVACY_LINES.map((line) => (
          <Words key={line} muted>
            {t(`privacy.${line}`)}
          </Words>
        ))}
      </Card>
    </>
  );
};

export default DataCards;
