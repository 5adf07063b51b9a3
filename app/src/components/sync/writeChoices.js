import { reachableStatuses } from '../../../../rules/items';
import { plural } from '../../../../rules/text';
import { isRefused } from '../../services/sync/queue/plans';
import { blockerOf, dependentsOf } from '../../services/sync/queue/related';
import { cancelWrite, resendWrite } from '../../services/sync/writeQueue';
import { confirm } from '../../services/ui/confirm';

const TYPED_FIELDS = ['title', 'description', 'stepsToReproduce', 'body'];

/** What the user would have to type again. Of a conflict, that is its one field. */
export function typedText({ problem, text, body }) {
  const typed = TYPED_FIELDS.map((field) => body?.changes?.[field]).filter(Boolean);
  return (problem?.field ? typed[0] : text || typed.join('\n\n')) || null;
}

/** Whether a conflict is over a status that the item has since passed, and cannot go back to. */
export const isPassedStatus = ({ kind, problem, body }) =>
  kind === 'item' &&
  problem.field === 'status' &&
  !reachableStatuses(problem.theirs).includes(body.changes.status);

/** A new item whose own values the server turned down. Writes of 1.1.0 have no `status`. */
const isAmendable = ({ kind, create, problem: { status = 400 } }) =>
  kind === 'item' && create && status === 400;

async function discard(write, writes) {
  const later = dependentsOf(writes, write).length;
  const going = later > 0 ? `It and ${plural(later, 'later change')} to it` : 'It';
  const question = {
    title: 'Discard this change?',
    message: `${going} will not be sent, and what you typed will be gone from this device.`,
    action: 'Discard',
    danger: true,
  };
  if (!(later || typedText(write)) || (await confirm(question))) await cancelWrite(write.id);
}

/** The buttons of a write, among all the stored `writes`. None is offered that cannot work. */
export function choicesFor(write, writes, navigate) {
  const resend = () => resendWrite(write.id);
  const discarding = { label: 'Discard', kind: 'secondary', onPress: () => discard(write, writes) };
  if (!write.problem || blockerOf(writes, write)) return [discarding];
  if (isRefused(write)) {
    const retrying = { label: 'Retry', onPress: resend };
    if (!isAmendable(write)) return [discarding, retrying];
    const edit = () => navigate('ItemEdit', { unsentId: write.create.id });
    return [discarding, { ...retrying, kind: 'secondary' }, { label: 'Edit', onPress: edit }];
  }
  const keeping = { label: 'Keep theirs', kind: 'secondary', onPress: () => cancelWrite(write.id) };
  if (isPassedStatus(write)) return [keeping];
  const reapplying = { label: write.reapplyLabel ?? 'Reapply', onPress: resend };
  return [write.problem.field || write.remove ? keeping : discarding, reapplying];
}
