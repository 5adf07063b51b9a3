import { localTimeOf, momentOf } from '../../../../rules/onCall';
import { ENDS_BEFORE_IT_STARTS, overrideForm } from '../../../../rules/rota';
import { DAY } from '../../../../rules/time';
import { useAddOverride } from '../../hooks/data/onCall';
import { useMemberName, useMembers, useProfile } from '../../hooks/data/workspaces';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { showToast } from '../../services/ui/toast';
import { deviceTimeZone } from '../../utils/format';
import { Button } from '../common/Button';
import { SelectField } from '../common/ChoiceFields';
import { ErrorText, FormField } from '../common/Fields';
import { Sheet } from '../common/Sheet';
import { DayAndTime } from './DayAndTime';

/** Gives all or part of a `shift` to someone. One's own is offered to a teammate, and another's to oneself. */
export function OverrideSheet({ shift, onClose }) {
  const zone = deviceTimeZone();
  const nameOf = useMemberName();
  const ownId = useProfile().id;
  const memberIds = (useMembers().data ?? []).map(({ userId }) => userId);
  const [fromDay, fromTime] = localTimeOf(shift.from, zone).split('T');
  const [toDay, toTime] = localTimeOf(shift.to ?? shift.from + DAY, zone).split('T');
  const offeredId = shift.userId === ownId ? memberIds.find((id) => id !== ownId) : ownId;
  const form = useRulesForm(overrideForm, { userId: offeredId, fromDay, fromTime, toDay, toTime });
  const add = useAddOverride({
    inline: true,
    onDone({ userId }) {
      showToast(userId === ownId ? 'That stretch is yours' : `${nameOf(userId)} has that stretch`);
      onClose();
    },
  });

  const submit = form.handleSubmit((values) => {
    const from = momentOf(`${values.fromDay}T${values.fromTime}`, zone);
    const to = momentOf(`${values.toDay}T${values.toTime}`, zone);
    if (to > from) add.run({ userId: values.userId, from, to });
    else form.setError('toDay', { message: ENDS_BEFORE_IT_STARTS });
  });
  const label = form.watch('userId') === ownId ? 'Take over' : 'Hand over';
  const footer = (
    <>
      <ErrorText error={add.error} />
      <Button label={label} busy={add.busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title="Change who is on call" footer={footer} onClose={onClose}>
      <FormField
        form={form}
        name="userId"
        label="Who"
        as={SelectField}
        options={memberIds.map((value) => ({ value, label: nameOf(value) }))}
      />
      <DayAndTime
        form={form}
        day={{ name: 'fromDay', label: 'From' }}
        time={{ name: 'fromTime', label: 'Start' }}
      />
      <DayAndTime
        form={form}
        day={{ name: 'toDay', label: 'Until' }}
        time={{ name: 'toTime', label: 'End' }}
      />
    </Sheet>
  );
}
