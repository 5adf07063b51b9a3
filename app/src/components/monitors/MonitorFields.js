import { useWatch } from 'react-hook-form';
import { plural } from '../../../../rules/text';
import { formatMinutes } from '../../utils/monitorWords';
import { SegmentedField, SelectField } from '../common/ChoiceFields';
import { FormField } from '../common/Fields';

const USUAL_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720, 1440, 2880, 10_080, 44_640];
const CHECK_MINUTES = USUAL_MINUTES.filter((minutes) => minutes <= 60);

const SCHEDULE_KINDS = [
  { value: 'interval', label: 'Interval' },
  { value: 'cron', label: 'Cron' },
];

const NO_SCHEDULE = { value: 'none', label: 'None' };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** Offers `numbers`, and also the current value, which a check-in or the API may have set. */
function NumberSelect({ numbers, word, none, ...field }) {
  const offered = [...new Set([...numbers, field.value])].filter(Boolean).sort((a, b) => a - b);
  const options = offered.map((value) => ({ value, label: word(value) }));
  return (
    <SelectField {...field} options={none ? [{ value: null, label: none }, ...options] : options} />
  );
}

const MinutesField = (props) => (
  <FormField as={NumberSelect} numbers={USUAL_MINUTES} word={formatMinutes} {...props} />
);

export const FailuresField = ({ form }) => (
  <FormField
    form={form}
    name="failuresToAlert"
    label="Alert after"
    as={NumberSelect}
    numbers={[1, 2, 3, 5, 10]}
    word={(count) => (count === 1 ? 'The first failure' : `${plural(count, 'failure')} in a row`)}
  />
);

export function HeartbeatFields({ form }) {
  const schedule = useWatch({ control: form.control, name: 'schedule' });
  const hadNone = form.formState.defaultValues.schedule === 'none';
  return (
    <>
      <FormField
        form={form}
        name="schedule"
        label="Schedule"
        as={SegmentedField}
        options={hadNone ? [NO_SCHEDULE, ...SCHEDULE_KINDS] : SCHEDULE_KINDS}
      />
      {schedule === 'cron' && (
        <>
          <FormField
            form={form}
            name="cron"
            label="Cron expression"
            placeholder="0 3 * * *"
            hint="Minute, hour, day of the month, month and day of the week."
            {...AS_TYPED}
          />
          <FormField
            form={form}
            name="timeZone"
            label="Time zone"
            hint="That of the machine that runs the job, such as UTC or Europe/Berlin."
            {...AS_TYPED}
          />
        </>
      )}
      {schedule === 'interval' && (
        <MinutesField form={form} name="intervalMinutes" label="Runs every" />
      )}
      <MinutesField
        form={form}
        name="graceMinutes"
        label="Grace"
        hint="How late the job may report. Allow for the time that it takes."
      />
      <MinutesField
        form={form}
        name="maxRunMinutes"
        label="Longest run"
        none="Same as the grace"
        hint="For a job that also reports its start."
      />
    </>
  );
}

export function HttpCheckFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="url"
        label="Address"
        placeholder="https://example.com/health"
        hint="It is up when it answers with a 2xx status, after any redirects."
        inputMode="url"
        {...AS_TYPED}
      />
      <MinutesField
        form={form}
        name="intervalMinutes"
        label="Check every"
        numbers={CHECK_MINUTES}
      />
    </>
  );
}
