import { INGEST } from '../../rules/limits.js';
import { autoPoint } from '../../rules/metrics.js';
import { invalid, tooLarge } from '../core/errors.js';
import { isRecord, parseJson } from './values.js';

/** Reads the body of `POST /ingest/metrics`: one point, or a list of them. */
export function readMetricPoints(bytes) {
  const body = parseJson(bytes);
  const isList = Array.isArray(body);
  const points = isList ? body : [body];
  if (points.length > INGEST.metricPoints) {
    throw tooLarge(`The list is over the limit of ${INGEST.metricPoints} points`);
  }
  if (!points.every(isRecord)) {
    throw invalid('The body must be JSON, such as {"name": "p95_ms", "value": 240}, or a list');
  }
  return points.map((point, index) => {
    const { data, error } = autoPoint.safeParse(point);
    if (error) throw invalid((isList ? `Point ${index + 1}: ` : '') + error.issues[0].message);
    return data;
  });
}
