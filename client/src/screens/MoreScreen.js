import ActionRow from '../components/common/ActionRow';
import Card from '../components/common/Card';
import Page from '../components/common/Page';
import { PAID_FEATURES } from '../components/paid/features';
import { useWords } from '../hooks/useWords';
import { goTo } from '../utils/navigate';

const MoreScreen = () => {
  const t = useWords();
  return (
    <Page isTab title={t('tabs.more')}>
      <Card title={t('paid.title')}>
        {PAID_FEATURES.map(({ screen, icon, tone, title, detail }) => (
          <ActionRow
            key={screen}
            icon={icon}
            tone={tone}
            title={t(title)}
            detail={t(detail)}
            onPress={() => goTo(screen)}
          />
        ))}
      </Card>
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
