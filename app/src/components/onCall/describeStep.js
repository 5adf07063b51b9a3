import { formatTime } from '../../utils/format';

const WHY_PAGED = {
  on_call: 'as the person on call',
  next: 'as the next in the rota',
  unanswered: 'since nobody had answered',
  assignee: 'as its assignee',
  handover: 'on coming on call',
  nobody_in_rota: 'since nobody in the rota would be told',
  no_rota: 'since the rota had ended',
};

const WHY_PASSED_OVER = {
  no_destination: 'no device or channel of theirs works',
  opted_out: 'they opted out of this project or environment',
  below_minimum: 'it is below their minimum severity',
  quiet: 'they are in quiet hours',
  left: 'they left the workspace',
};

const STEPS = {
  paged: (name, reason) => `Paged ${name}, ${WHY_PAGED[reason]}`,
  everyone: (_name, reason) => `Paged everyone, ${WHY_PAGED[reason]}`,
  passed_over: (name, reason) => `Passed over ${name}: ${WHY_PASSED_OVER[reason]}`,
  waits: (name) => `Nobody could be told, so it waits for ${name}`,
};

export const describeStep = ({ kind, userId, reason }, nameOf) =>
  STEPS[kind](nameOf(userId), reason);

const isPaging = ({ kind, reason }) => kind !== 'passed_over' && reason !== 'assignee';

/** Who has an unanswered alert's page, and who is next. Offline, a step whose time has come counts as taken. */
export function describePaging({ steps, coming }, nameOf, now) {
  const isTaken = ({ at }) => Date.parse(at) <= now;
  const current = [...steps, ...coming.filter(isTaken)].findLast(isPaging);
  const next = coming.find((step) => !isTaken(step) && isPaging(step));
  const whom = ({ kind, userId }) => (kind === 'everyone' ? 'everyone' : nameOf(userId));
  return {
    text: `${current.kind === 'waits' ? 'Waiting for' : 'Paging'} ${whom(current)}`,
    more: next && `Then ${whom(next)} at ${formatTime(next.at)}, if nobody answers`,
  };
}
