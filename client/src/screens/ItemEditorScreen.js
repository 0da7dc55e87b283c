import { splitEntries } from '@meal-planner/kitchen';
import { useEffect, useMemo, useRef, useState } from 'react';
import ActionRow from '../components/common/ActionRow';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import LeaveGuard from '../components/common/LeaveGuard';
import Page from '../components/common/Page';
import {
  addDrafts,
  confirmChange,
  deleteItem,
  leadsToDishes,
} from '../components/inventory/itemActions';
import ItemFields from '../components/inventory/ItemFields';
import NameField from '../components/inventory/NameField';
import UsedUpSheet, { askIfUsedUp } from '../components/inventory/UsedUpSheet';
import { layout } from '../constants/layout';
import { tones } from '../constants/tokens';
import { useFinish } from '../hooks/useFinish';
import { useItemForm } from '../hooks/useItemForm';
import { useSinglePress } from '../hooks/useSinglePress';
import { useWords } from '../hooks/useWords';
import { editItem } from '../store/inventory';
import { openSheet } from '../store/sheet';
import { recordOf } from '../store/tables';
import { withdrawAction } from '../store/toast';
import { goBack, goTo, replaceWith } from '../utils/navigate';

const ItemEditorScreen = ({ route }) => {
  const t = useWords();
  const finish = useFinish();
  const nameInput = useRef(null);
  const [item] = useState(() => recordOf('inventory', route.params?.id));
  const form = useItemForm(item);
  useEffect(() => {
    // An Undo taken now would change the item behind the form.
    if (item) withdrawAction();
  }, [item]);
  const typed = form.values.name;
  const entries = useMemo(() => (item ? [] : splitEntries(typed, t.language)), [item, typed, t]);
  const isList = entries.length > 1;

  const addAndStay = async (draft) => {
    const saving = addDrafts([draft]);
    // Cleared at once, since the cook may be typing the next item before this one is stored.
    const restore = form.clear();
    nameInput.current?.focus();
    if (!(await saving)) restore();
  };
  const saveEdit = async (draft) => {
    const saved = await editItem(item.id, draft);
    if (!saved) return;
    if (!askIfUsedUp(saved)) confirmChange(saved);
    await finish();
  };
  const reviewList = () => goTo('PastedList', { entries });
  const save = useSinglePress(() => form.submit(saveEdit));
  const add = isList ? reviewList : () => form.submit(addAndStay);
  const submit = item ? save : add;
  const submitTitle = isList
    ? t('item.reviewItems', { count: entries.length })
    : t(item ? 'common.save' : 'common.add');

  return (
    <Page
      title={t(item ? 'item.editTitle' : 'inventory.addFood')}
      onBack={goBack}
      actions={
        item && (
          <IconButton
            icon="trash-outline"
            kind="soft"
            colour={tones.bad.text}
            label={t('common.delete')}
            onPress={async () => (await deleteItem(item.id)) && finish()}
          />
        )
      }
      footer={
        <>
          <Button
            kind="secondary"
            title={t(item ? 'common.cancel' : 'common.done')}
            onPress={goBack}
            style={layout.fill}
          />
          <Button title={submitTitle} onPress={submit} style={layout.fill} />
        </>
      }
    >
      <LeaveGuard isOn={form.isChanged} />
      <Card>
        <NameField
          form={form}
          isNew={!item}
          isList={isList}
          inputRef={nameInput}
          onSubmit={submit}
        />
        {item && leadsToDishes(item) && (
          <ActionRow
            icon="bulb-outline"
            tone="soon"
            title={t('item.whatCanIMake')}
            onPress={() => replaceWith('Search', { code: item.ingredientCode })}
          />
        )}
      </Card>
      {!isList && (
        <ItemFields
          form={form}
          item={item}
          onUsedUp={() => openSheet(UsedUpSheet, { items: [item], onAnswered: () => finish() })}
        />
      )}
    </Page>
  );
};

export default ItemEditorScreen;
