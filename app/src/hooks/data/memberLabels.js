import { foldCase } from '../../../../rules/text';
import { ROLE_LOOKS } from '../../config/roleLooks';
import { formatMoment } from '../../utils/format';

/** From the most telling to the one that always differs. */
const MARKS = [
  ({ email }) => email,
  ({ role }) => ROLE_LOOKS[role].label,
  ({ joinedAt }) => `joined ${formatMoment(joinedAt)}`,
  ({ userId }) => userId.slice(0, 8),
];

function labelOf(member, members) {
  const name = member.displayName;
  const namesakes = members.filter(
    (other) => other !== member && foldCase(other.displayName) === foldCase(name),
  );
  if (namesakes.length === 0) return name;
  const mark = MARKS.find(
    (of) => of(member) && namesakes.every((other) => of(other) !== of(member)),
  );
  return `${name} (${(mark ?? MARKS.at(-1))(member)})`;
}

// Every row of a list asks.
const labelled = new WeakMap();

/** Gives each member a `label`: their name, with what tells them from anyone else who has it. */
export function withLabels(members) {
  if (!labelled.has(members))
    labelled.set(
      members,
      members.map((member) => ({ ...member, label: labelOf(member, members) })),
    );
  return labelled.get(members);
}
