/** What a stranger, or an ingest key that is public, could otherwise make without end. */
export const ALLOWANCES = {
  // For each project. What members make is counted apart, so that a key cannot crowd it out.
  monitorsFromCheckIns: 200,
  metricNames: 200,
  // For each person.
  ownedWorkspaces: 20,
  draftsADay: 200,
};
