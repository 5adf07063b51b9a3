import { test } from 'node:test';
import {
  auditScreen,
  fill,
  openPhone,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from '../support/browser.js';

test('check 8: a comment from one device appears on another within 3 s', async (t) => {
  const { server, owner, project, addMember } = await startLiveTeam(t);
  const dana = await addMember('qa', 'Dana Reyes');
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Totals round down' });
  const open = (as) => openPhone(t, server, { as, path: `items/${item.id}` });
  const [deviceA, deviceB] = await Promise.all([open(owner), open(dana)]);
  await see(deviceB, 'No comments yet');

  await fill(deviceA, 'Comment', 'Can you check this, @re');
  await see(deviceA, 'Dana Reyes');
  await auditScreen(deviceA, 'item-mention');
  await tap(deviceA, 'Mention Dana Reyes');
  await tap(deviceA, 'Send');

  await text(deviceB, 'Can you check this, @Dana Reyes').waitFor({ timeout: 3000 });
  await see(deviceB.getByTestId('comment'), 'Olive Owner');

  await tap(deviceA, 'Comment options');
  await tap(deviceA, 'Edit comment');
  await fill(deviceA, 'Your comment', 'Fixed now, @Dana Reyes.\nTry it with 0.5 and with 1.5.');
  await auditScreen(deviceA, 'item-comment-edit');
  await tap(deviceA, 'Send');
  await see(deviceB, 'Fixed now, @Dana Reyes');
  await see(deviceB, 'edited');

  await tap(deviceA, 'Comment options');
  await tap(deviceA, 'Delete comment');
  await tap(deviceA, 'Delete');
  await seeNo(deviceB, 'Fixed now');
});
