import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { id } from '../../../../rules/fields';
import { fitToType, isPastDue, PAST_DUE_DATE, wholeItem } from '../../../../rules/items';
import { ITEM_TYPE_LOOKS } from '../../config/workLooks';
import { useLabels } from '../../hooks/data/items';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { useSaveAndLeave } from '../../hooks/ui/useSaveAndLeave';
import { localDay } from '../../utils/localDay';
import { optionsOf } from '../../utils/options';
import { AiAssist, EMPTY_AI_BOX } from '../ai/AiAssist';
import { Button } from '../common/Button';
import { SegmentedField } from '../common/ChoiceFields';
import { FormField } from '../common/Fields';
import { ProjectField } from '../common/ProjectField';
import { StackScreen } from '../common/Screen';
import { ItemFields } from './ItemFields';

const existingItem = wholeItem.extend({ projectId: id() });
const unsavedItem = existingItem.refine((item) => !isPastDue(item, localDay()), {
  path: ['dueDate'],
  error: PAST_DUE_DATE,
});

const draftValuesOf = (draft) => ({ ...draft, labels: draft.labels.join(', '), aiDrafted: true });

/**
 * The whole screen for an item's fields, which begins with `item` and ignores later changes to it.
 * `onSave(values, start)` queues the write. A `notice(submit)` is brought into view above the
 * fields, where `submit(save)` is a press handler that saves in another way.
 */
export function ItemForm({ title, item, saveLabel = 'Save', onSave, notice }) {
  const [start] = useState(item);
  const isNew = !start.id;
  const form = useRulesForm(isNew ? unsavedItem : existingItem, {
    ...start,
    ...EMPTY_AI_BOX,
    labels: start.labels.join(', '),
  });
  const projectId = useWatch({ control: form.control, name: 'projectId' });
  const labels = useLabels(projectId);
  const saveAndLeave = useSaveAndLeave(form);
  const submit = (save) => saveAndLeave((values) => save(fitToType(values), start));

  const scroller = useRef(null);
  const hasNotice = Boolean(notice);
  useEffect(() => {
    if (hasNotice) scroller.current?.scrollTo({ y: 0 });
  }, [hasNotice]);

  function moveToProject(chosenId) {
    form.setValue('projectId', chosenId, { shouldDirty: true });
    form.setValue('releaseId', chosenId === start.projectId ? start.releaseId : null);
  }

  // The assistant leads a blank form, and follows one that is filled in already.
  const isBlank = isNew && !start.title;
  const assist = (
    <AiAssist form={form} kind="item" labels={labels} valuesOf={draftValuesOf} isBlank={isBlank} />
  );
  const footer = <Button label={saveLabel} onPress={submit(onSave)} />;
  return (
    <StackScreen title={title} footer={footer} scrollRef={scroller}>
      {notice?.(submit)}
      {!start.alertId && (
        <FormField
          form={form}
          name="type"
          as={SegmentedField}
          label="Type"
          options={optionsOf(ITEM_TYPE_LOOKS)}
        />
      )}
      {!start.alertId && <ProjectField value={projectId} onChange={moveToProject} />}
      {isBlank && assist}
      <ItemFields form={form} start={start} labels={labels} />
      {!isBlank && assist}
    </StackScreen>
  );
}
