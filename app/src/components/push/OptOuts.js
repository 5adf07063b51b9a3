import { foldCase } from '../../../../rules/text';
import { useEnvironmentNames, useOptOuts } from '../../hooks/data/push';
import { useActiveProjects, useWorkspace } from '../../hooks/data/workspaces';
import { RowGroup } from '../common/RowGroup';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { SwitchRow } from '../common/SwitchRow';

/** A switch for each of `options`, which is off while its value is among `skipped`. */
function Switches({ title, note, icon, options, skipped, onChange }) {
  if (options.length === 0) return null;
  const toggle = (value) => (isOn) =>
    onChange(isOn ? skipped.filter((other) => other !== value) : [...skipped, value]);
  return (
    <RowGroup title={title} note={note}>
      {options.map(({ value, label }) => (
        <SwitchRow
          key={value}
          icon={icon}
          label={label}
          value={!skipped.includes(value)}
          onChange={toggle(value)}
        />
      ))}
    </RowGroup>
  );
}

/** Which projects and environments of the open workspace push to this member. */
export function OptOuts() {
  const optOuts = useOptOuts();
  const workspace = useWorkspace();
  const projects = useActiveProjects().data ?? [];
  const seen = useEnvironmentNames();
  if (!optOuts.data) return <SectionNotLoaded query={optOuts} />;
  const { skippedProjectIds, skippedEnvironments } = optOuts.data;
  // Letter case does not matter to an opt-out, so each name is offered once, as it was stored.
  const environments = new Map(
    [...seen, ...skippedEnvironments].map((name) => [foldCase(name), name]),
  );
  return (
    <>
      <Switches
        title={`Projects in ${workspace?.name}`}
        icon="cube-outline"
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        skipped={skippedProjectIds}
        onChange={(ids) => optOuts.change({ skippedProjectIds: ids })}
      />
      <Switches
        title="Environments"
        note="A project or environment that is off sends you nothing, not even a critical alert."
        icon="server-outline"
        options={[...environments.values()].sort().map((name) => ({ value: name, label: name }))}
        skipped={skippedEnvironments}
        onChange={(names) => optOuts.change({ skippedEnvironments: names })}
      />
    </>
  );
}
