// How a page moves through a rota. An escalation is `{level, holderId, triedIds, dueAt, steps}`:
// who has the page, who has had their chance, and when it moves on. A step, `{kind, userId, reason,
// at}`, is a line of its log. A team is `{order, memberIds, wait, obstacleOf(userId)}`, where
// `order` is the rota's paging order, and an obstacle is why someone would not be told. The order
// is empty once the rota has ended.

const LEVELS = { onCall: 0, next: 1, everyone: 2 };

// They still get a page, since only a try can show that a destination works again. Someone in quiet
// hours does not, or it would be waiting for them in the morning.
const getsPage = ({ kind, reason }) =>
  kind !== 'passed_over' || !['quiet', 'left'].includes(reason);

/** The members whom some steps give a page. */
export const pagedBy = (steps, { memberIds }) => [
  ...new Set(
    steps
      .filter(getsPage)
      .flatMap(({ kind, userId }) => (kind === 'everyone' ? memberIds : userId)),
  ),
];

const withSteps = (escalation, steps, changes) => ({
  ...escalation,
  ...changes,
  triedIds: [...new Set([...escalation.triedIds, ...steps.flatMap(({ userId }) => userId ?? [])])],
  steps: [...escalation.steps, ...steps],
});

const toEveryone = (escalation, at, reason) =>
  withSteps(escalation, [{ kind: 'everyone', reason, at }], {
    level: LEVELS.everyone,
    holderId: null,
    dueAt: null,
  });

/** With nobody to tell now, it waits for the person on call, and for a sleeper if they would never hear. */
function toWaiting(escalation, { order, obstacleOf }, at) {
  const sleeper = order.find((userId) => obstacleOf(userId) === 'quiet');
  const waitedFor = [...new Set([order[0], sleeper ?? order[0]])];
  const steps = waitedFor.map((userId) => ({ kind: 'waits', userId, at }));
  return withSteps(escalation, steps, { holderId: null });
}

/** Gives the page to the first person who has not had their chance and would be told. */
function toNextPerson(escalation, team, at, reason) {
  if (team.order.length === 0) return toEveryone(escalation, at, 'no_rota');
  const untried = team.order.filter((userId) => !escalation.triedIds.includes(userId));
  const holderId = untried.find((userId) => !team.obstacleOf(userId));
  const passedOver = (holderId ? untried.slice(0, untried.indexOf(holderId)) : untried).map(
    (userId) => ({ kind: 'passed_over', userId, reason: team.obstacleOf(userId), at }),
  );
  const passed = withSteps(escalation, passedOver);
  const why = passedOver.length > 0 && reason === 'on_call' ? 'next' : reason;
  if (holderId)
    return withSteps(passed, [{ kind: 'paged', userId: holderId, reason: why, at }], { holderId });
  const isAnyoneLeft = team.memberIds.some(
    (id) => !passed.triedIds.includes(id) && !team.obstacleOf(id),
  );
  if (reason === 'unanswered') return toEveryone(passed, at, reason);
  if (escalation.dueAt && isAnyoneLeft) return toEveryone(passed, at, 'nobody_in_rota');
  return toWaiting(passed, team, at);
}

/** The assignee keeps their place in the order, since a push to them is no turn on call. */
function withAssignee(escalation, team, { at, assigneeId: userId }) {
  const isUntold =
    team.memberIds.includes(userId) && !pagedBy(escalation.steps, team).includes(userId);
  const step = { kind: 'paged', userId, reason: 'assignee', at };
  return isUntold ? { ...escalation, steps: [...escalation.steps, step] } : escalation;
}

/** Only an urgent alert, which is a critical or spiking one, moves on when nobody answers. */
export function beginEscalation(team, { at, isUrgent, assigneeId }) {
  const blank = {
    level: LEVELS.onCall,
    triedIds: [],
    steps: [],
    dueAt: isUrgent ? at + team.wait : null,
  };
  return withAssignee(toNextPerson(blank, team, at, 'on_call'), team, { at, assigneeId });
}

/** For a further cause, which may concern the person on call where the first did not. The time runs on. */
export function continueEscalation(escalation, team, { at, assigneeId }) {
  const [userId] = team.order;
  const wasPaged = escalation.steps.some((one) => one.kind === 'paged' && one.userId === userId);
  const step = { kind: 'paged', userId, reason: 'on_call', at };
  const continued =
    wasPaged || team.obstacleOf(userId)
      ? escalation
      : withSteps(escalation, [step], { holderId: userId });
  return withAssignee(continued, team, { at, assigneeId });
}

/** Stops the time to answer, or starts it for an alert that has become urgent with no new cause. */
export function withUrgency(escalation, team, { at, isUrgent }) {
  const movesOn = isUrgent && escalation.level !== LEVELS.everyone;
  return { ...escalation, dueAt: movesOn ? (escalation.dueAt ?? at + team.wait) : null };
}

/** Takes every step that is due by `now`, so that those missed while the server was down are made up. */
export function escalate(escalation, team, now) {
  if (team.order.length === 0 && escalation.dueAt) return toEveryone(escalation, now, 'no_rota');
  let moved = escalation;
  while (moved.dueAt !== null && moved.dueAt <= now) {
    const next = { ...moved, level: LEVELS.next, dueAt: moved.dueAt + team.wait };
    moved =
      moved.level === LEVELS.onCall
        ? toNextPerson(next, team, now, 'unanswered')
        : toEveryone(moved, now, 'unanswered');
  }
  return moved;
}

/** For a holder who has left, or whom the push did not reach. The time to answer runs on. */
export function passOn(escalation, team, at) {
  const { holderId: userId } = escalation;
  const passed = withSteps(escalation, [
    { kind: 'passed_over', userId, reason: team.obstacleOf(userId), at },
  ]);
  return toNextPerson(passed, team, at, 'next');
}

/** For someone who comes on call, and hears of the alert in their handover. */
export const handOver = (escalation, userId, at) =>
  withSteps(escalation, [{ kind: 'paged', userId, reason: 'handover', at }], { holderId: userId });
