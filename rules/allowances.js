/** What a stranger, or an ingest key that is public, could otherwise make without end. */
export const ALLOWANCES = {
  // For each project. What members make is counted apart, so that a key cannot crowd it out.
  monitorsFromCheckIns: 200,
  metricNames: 200,
  // For each alert. Retention removes the rest.
  releasesOfAnAlert: 1000,
  learnedGroupKeys: 1000,
  // In a team channel's summary, for each project and severity. Past this it says "At least".
  feedLines: 500,
  // For each person.
  ownedWorkspaces: 20,
  draftsADay: 200,
};
