import { foldCase, oneLine } from '../../../rules/text.js';
import { OperatorError } from '../../core/errors.js';

/**
 * The one row that has `typed` in any of `keys`, or the only row when nothing was typed. Otherwise
 * prints the candidates and fails with `advice`.
 */
function chooseOne(rows, keys, typed, advice) {
  const isNamed = (row) =>
    keys.some((key) => foldCase(row[key] ?? '') === foldCase(oneLine(typed)));
  const named = typed ? rows.filter(isNamed) : rows;
  if (named.length === 1) return named[0];
  for (const row of rows) console.error(Object.values(row).filter(Boolean).join('  '));
  throw new OperatorError(advice);
}

/** Never by display name, which anyone can choose. */
export const chooseAccount = (accounts, typed) =>
  chooseOne(accounts, ['id', 'email'], typed, 'Name one account by its id or e-mail address');

export const chooseWorkspace = (workspaces, typed) =>
  chooseOne(workspaces, ['id', 'name'], typed, 'Name one workspace by its id or name');
