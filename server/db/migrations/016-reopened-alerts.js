/** When an alert last became open again without getting worse: by a member, or as a mute ended. */
const up = (db) => db.schema.alterTable('alerts').addColumn('reopenedAt', 'bigint').execute();

export default { name: '016-reopened-alerts', up };
