import { useState } from 'react';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import Words from '../components/common/Words';
import { layout } from '../constants/layout';
import { useWords } from '../hooks/useWords';
import { ERASE_WORD, eraseData, isEraseWord } from '../store/eraseData';
import { goBack } from '../utils/navigate';

const EraseDataScreen = () => {
  const t = useWords();
  const [typed, setTyped] = useState('');
  return (
    <Page
      title={t('data.deleteAll')}
      onBack={goBack}
      footer={
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('data.deleteAll')}
          disabled={!isEraseWord(typed)}
          onPress={eraseData}
          style={layout.fill}
        />
      }
    >
      <Card>
        <Words>{t('data.deleteWarning')}</Words>
        <Notice tone="soon" icon="card-outline" message={t('data.subscriptionNote')} />
        <TextField
          label={t('data.typeWord', { word: ERASE_WORD })}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </Page>
  );
};

export default EraseDataScreen;
