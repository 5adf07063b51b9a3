import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { optionsOf } from '../../utils/options';
import { ChipField } from '../common/ChoiceFields';
import { FormField } from '../common/Fields';

export function TitleAndSeverity({ form }) {
  return (
    <>
      <FormField form={form} name="title" label="Title" placeholder="What is broken?" />
      <FormField
        form={form}
        name="severity"
        as={ChipField}
        label="Severity"
        hint="Members are notified when it reaches their minimum severity."
        options={optionsOf(SEVERITY_LOOKS)}
      />
    </>
  );
}
