import { useState } from 'react';
import { afterEdit, fromCurrentTurn, localTimeOf, shiftsBetween } from '../../../../rules/onCall';
import { ROTA, rotaForm } from '../../../../rules/rota';
import { plural } from '../../../../rules/text';
import { DAY, HOUR } from '../../../../rules/time';
import { isTimeZone } from '../../../../rules/zones';
import { Button } from '../../components/common/Button';
import { ChipField } from '../../components/common/ChoiceFields';
import { ErrorText, FormField } from '../../components/common/Fields';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { DayAndTime } from '../../components/onCall/DayAndTime';
import { MemberOrder } from '../../components/onCall/MemberOrder';
import { ShiftList } from '../../components/onCall/ShiftList';
import { UnknownZone } from '../../components/onCall/UnknownZone';
import { TimeZoneSheet } from '../../components/workspaces/TimeZoneSheet';
import { useDeleteRota, useOnCall, useSaveRota } from '../../hooks/data/onCall';
import { useIsSolo, useMembers, useWorkspace } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { confirm } from '../../services/ui/confirm';
import { deviceTimeZone } from '../../utils/format';
import { nameOfZone } from '../../utils/timeZones';
import { OnCallScreen } from './OnCallScreen';

const TITLE = 'Rota';
const HANDOVER_HOUR = 9;
const SHIFTS_PREVIEWED = 5;

const END_ROTA = {
  title: 'End the rota?',
  message: 'Every member is paged for every alert again, and the overrides go too.',
  action: 'End rota',
  danger: true,
};

/** Everyone, a week each, with the first on call since the last nine o'clock. */
function suggestedRota(members, timeZone, now) {
  const [day] = localTimeOf(now - HANDOVER_HOUR * HOUR, timeZone).split('T');
  return {
    memberIds: members.map(({ userId }) => userId),
    timeZone,
    firstHandover: `${day}T0${HANDOVER_HOUR}:00`,
    shiftDays: 7,
    escalateAfterMinutes: ROTA.escalateAfterMinutes.usual,
    version: 0,
  };
}

/** The usual choices, and whatever else was set through the API. */
const choicesOf = (usual, chosen, labelOf) =>
  [...new Set([...usual, chosen])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: labelOf(value) }));

const lengthOf = (days) => (days % 7 === 0 ? plural(days / 7, 'week') : plural(days, 'day'));

function Preview({ stored, values, now }) {
  const { data: edit } = rotaForm.safeParse(values);
  if (!edit) return null;
  const rota = stored ? afterEdit(stored, edit, now) : { ...edit, overrides: [] };
  const shifts = shiftsBetween(rota, now, now + (SHIFTS_PREVIEWED - 1) * edit.shiftDays * DAY);
  return (
    <ShiftList
      title="Shifts once saved"
      note={
        stored && 'Whoever is on call now stays until the next handover, unless you take them out.'
      }
      shifts={shifts.slice(0, SHIFTS_PREVIEWED)}
      now={now}
    />
  );
}

function RotaForm({ stored, members, now }) {
  const timeZone = [useWorkspace().timeZone, deviceTimeZone()].find(isTimeZone);
  const [opened] = useState(() =>
    stored ? fromCurrentTurn(stored, now) : suggestedRota(members, timeZone, now),
  );
  const [day, time] = opened.firstHandover.split('T');
  const form = useRulesForm(rotaForm, { ...opened, day, time });
  const values = form.watch();
  const [isChoosingZone, setChoosingZone] = useState(false);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const goBack = useGoBack();
  function leave() {
    markSaved();
    goBack();
  }
  const save = useSaveRota(leave);
  const end = useDeleteRota(leave);
  const submit = form.handleSubmit((rota) => save.run({ ...rota, version: opened.version }));
  const footer = (
    <>
      <ErrorText error={save.error} />
      <Button label="Save rota" busy={save.busy} onPress={submit} />
    </>
  );
  return (
    <StackScreen title={TITLE} footer={footer}>
      <FormField form={form} name="memberIds" label="Who takes turns" as={MemberOrder} />
      <FormField
        form={form}
        name="shiftDays"
        label="Shift length"
        as={ChipField}
        options={choicesOf([1, 7, 14], opened.shiftDays, lengthOf)}
      />
      <DayAndTime
        form={form}
        day={{ name: 'day', label: 'First shift starts' }}
        time={{ name: 'time', label: 'Handover' }}
      />
      <RowGroup>
        <GroupRow
          icon="globe-outline"
          label="Time zone"
          detail={nameOfZone(values.timeZone)}
          onPress={() => setChoosingZone(true)}
        />
      </RowGroup>
      <FormField
        form={form}
        name="escalateAfterMinutes"
        label="Page the next person after"
        as={ChipField}
        options={choicesOf([2, 5, 15, 30], opened.escalateAfterMinutes, (value) => `${value} min`)}
      />
      {!isTimeZone(values.timeZone) && <UnknownZone zone={values.timeZone} />}
      <Preview stored={stored} values={values} now={now} />
      {stored && (
        <Button
          kind="plain"
          label="End the rota"
          busy={end.busy}
          onPress={async () => (await confirm(END_ROTA)) && end.run()}
        />
      )}
      {isChoosingZone && (
        <TimeZoneSheet
          value={values.timeZone}
          onChoose={(zone) => form.setValue('timeZone', zone, { shouldDirty: true })}
          onClose={() => setChoosingZone(false)}
        />
      )}
    </StackScreen>
  );
}

export function RotaEditScreen({ navigation }) {
  const onCall = useOnCall();
  const members = useMembers().data;
  if (useIsSolo()) return <OnCallScreen navigation={navigation} />;
  return onCall.data?.isZoneKnown && members ? (
    <RotaForm stored={onCall.data.rota} members={members} now={onCall.now} />
  ) : (
    <StackScreen title={TITLE}>
      {onCall.data?.isZoneKnown === false ? (
        <UnknownZone zone={onCall.data.rota.timeZone} />
      ) : (
        <NotLoaded query={onCall} />
      )}
    </StackScreen>
  );
}
