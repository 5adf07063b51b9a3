import { useActiveProjects } from '../../hooks/data/workspaces';
import { SelectField } from './ChoiceFields';

/** Asks only when there is a choice. */
export function ProjectField(field) {
  const projects = useActiveProjects().data ?? [];
  const options = projects.map(({ id, name }) => ({ value: id, label: name }));
  return projects.length > 1 ? <SelectField label="Project" options={options} {...field} /> : null;
}
