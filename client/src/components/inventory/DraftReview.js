import { useRef } from 'react';
import { layout } from '../../constants/layout';
import { useFinish } from '../../hooks/useFinish';
import { useReviewLines } from '../../hooks/useReviewLines';
import { useWords } from '../../hooks/useWords';
import { goBack } from '../../utils/navigate';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import LeaveGuard from '../common/LeaveGuard';
import Page from '../common/Page';
import RowList from '../common/RowList';
import DraftCard from './DraftCard';
import { addDrafts } from './itemActions';

const keyOf = ({ key }) => String(key);

/** The page on which pasted or scanned lines are checked, and then added. See `useReviewLines`. */
const DraftReview = ({ starts, estimate, source, header }) => {
  const t = useWords();
  const finish = useFinish();
  const list = useRef(null);
  const { lines, change, remove, check } = useReviewLines(starts, estimate);

  const add = async () => {
    const faulty = check();
    if (faulty >= 0) {
      list.current.scrollToIndex({ index: faulty, animated: true });
      return;
    }
    const drafts = lines.map(({ draft }) => draft);
    if (await addDrafts(drafts, source)) await finish('Inventory');
  };

  return (
    <Page
      hasList
      title={t('review.title')}
      onBack={goBack}
      footer={
        <Button
          title={t('review.addItems', { count: lines.length })}
          disabled={lines.length === 0}
          onPress={add}
          style={layout.fill}
        />
      }
    >
      <LeaveGuard isOn={lines.length > 0} />
      <RowList
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        renderItem={({ item: line }) => (
          <DraftCard key={line.key} line={line} onChange={change} onRemove={remove} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="basket-outline" title={t('review.noLines')} />}
      />
    </Page>
  );
};

export default DraftReview;
