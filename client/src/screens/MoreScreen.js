import ActionRow from '../components/common/ActionRow';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import { useWords } from '../hooks/useWords';
import { goTo } from '../utils/navigate';

const MoreScreen = () => {
  const t = useWords();
  return (
    <Page isTab title={t('tabs.more')}>
      <Card>
        <ActionRow
          icon="settings"
          tone="plain"
          title={t('more.settings')}
          detail={t('more.settingsDetail')}
          onPress={() => goTo('Settings')}
        />
      </Card>
    </Page>
  );
};

export default MoreScreen;
