import { isSameLabel, tidyLabels } from '../../../../rules/items';
import { MAX_LABELS } from '../../../../rules/limits';
import { ChipGroup } from '../common/Chips';
import { TextField } from '../common/Fields';
import { Column } from '../common/Layout';

const MAX_SUGGESTIONS = 8;

/** Labels as text with commas between them, and the most used of those `known` to tap. */
export function LabelsField({ value, onChange, error, known, ref }) {
  const typed = tidyLabels(value);
  const offered = known.slice(0, MAX_SUGGESTIONS);
  const isIn = (labels) => (label) => labels.some((other) => isSameLabel(label, other));
  const choose = (chosen) =>
    onChange([...typed.filter((label) => !isIn(offered)(label)), ...chosen].join(', '));
  return (
    <Column gap={10}>
      <TextField
        ref={ref}
        label="Labels"
        hint={`Up to ${MAX_LABELS}, with commas between them`}
        autoCapitalize="none"
        value={value}
        onChange={onChange}
        // The error of a list belongs either to the whole or to one of its entries.
        error={Array.isArray(error) ? error.find(Boolean) : error}
      />
      {offered.length > 0 && (
        <ChipGroup
          multiple
          label="Labels in use"
          options={offered.map((label) => ({ value: label, label }))}
          value={offered.filter(isIn(typed))}
          onChange={choose}
        />
      )}
    </Column>
  );
}
