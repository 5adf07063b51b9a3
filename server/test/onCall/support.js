import { addWebhook, startPushTeam } from '../push/support.js';

/** Ana's week began on the Monday before the tests' Wednesday. */
export const WEEKLY = {
  timeZone: 'Europe/London',
  firstHandover: '2027-03-08T09:00',
  shiftDays: 7,
};

/** A workspace whose owner is off the rota of `ana`, `ben` and `cy`. Each of the four has a `hook`. */
export async function startRotaTeam(t, options) {
  const team = await startPushTeam(t, options);
  const people = { owner: team.owner };
  for (const name of ['Ana', 'Ben', 'Cy'])
    people[name.toLowerCase()] = await team.addMember('developer', name);
  for (const person of Object.values(people)) person.hook = await addWebhook(t, person);
  const { owner, ana, ben, cy } = people;
  const setRota = (members, changes) =>
    owner.post(`${team.path}/rota`, {
      ...WEEKLY,
      memberIds: members.map(({ id }) => id),
      ...changes,
    });
  await setRota([ana, ben, cy]);
  const nameOf = (userId) => Object.keys(people).find((name) => people[name].id === userId);
  return {
    ...team,
    ...people,
    setRota,
    nameOf,
    /** Who has had a push since the last call, once for each push. */
    heard: () =>
      Object.entries(people).flatMap(([name, { hook }]) => {
        const fresh = hook.taken.length - (hook.heard ?? 0);
        hook.heard = hook.taken.length;
        return Array(fresh).fill(name);
      }),
    stepsOf: async (alertId, list = 'steps') =>
      (await owner.get(`/alerts/${alertId}/escalation`))[list].map(({ kind, userId, reason }) =>
        [kind, nameOf(userId), reason].filter(Boolean).join(' '),
      ),
    async onCall(at) {
      const { userId, until } = await owner.get(`${team.path}/on-call?at=${at ?? ''}`);
      return [nameOf(userId), until];
    },
  };
}
