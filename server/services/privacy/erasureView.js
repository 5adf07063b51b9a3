import * as z from 'zod';
import { ERASURE_STATES } from '../../../rules/deletion.js';
import { notFound } from '../../core/errors.js';

const example = z.object({ before: z.string().optional(), after: z.string() });

export const erasureView = z.object({
  id: z.string(),
  state: z.enum(ERASURE_STATES),
  workspaceName: z.string(),
  events: z.number(),
  records: z.number(),
  kinds: z.array(
    z.object({
      kind: z.string(),
      label: z.string(),
      count: z.number(),
      examples: z.array(example),
    }),
  ),
  otherNames: z.array(z.string()),
  sharedNames: z.array(z.string()),
});

/** What a row of `erasures` has found so far. Its `names` begin with the one that was typed. */
export const findingsOf = ({ findings }) => ({
  kinds: [],
  names: [],
  doubted: [],
  ...JSON.parse(findings),
});

export async function readErasure({ db }, id) {
  const erasure = await db
    .selectFrom('erasures')
    .innerJoin('workspaces', 'workspaces.id', 'erasures.workspaceId')
    .selectAll('erasures')
    .select('workspaces.name as workspaceName')
    .where('erasures.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That search'));
  const { kinds, names, doubted } = findingsOf(erasure);
  const otherNames = [...new Set(names.slice(1).map(({ value }) => value))];
  return { ...erasure, kinds, otherNames, sharedNames: doubted };
}
