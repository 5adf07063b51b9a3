/** Mildest first. */
export const SEVERITIES = ['info', 'warning', 'error', 'critical'];

export const severityRank = (severity) => SEVERITIES.indexOf(severity);

export const isWorse = (severity, other) => severityRank(severity) > severityRank(other);

export const oneStepWorse = (severity) => SEVERITIES[severityRank(severity) + 1] ?? severity;
