const readFrame = (frame) => ({
  function: frame.function,
  file: frame.filename,
  line: frame.lineno,
  column: frame.colno,
  inApp: frame.in_app,
  code: frame.context_line,
  before: frame.pre_context,
  after: frame.post_context,
});

/** Reads a Sentry error event as a draft event. Sentry lists causes and frames oldest first. */
export function readSentryEvent(event) {
  const exceptions = (event.exception?.values ?? []).toReversed().map((exception) => ({
    type: exception.type,
    value: exception.value,
    frames: (exception.stacktrace?.frames ?? []).toReversed().map(readFrame),
  }));
  const [thrown] = exceptions;
  return {
    eventId: event.event_id,
    message: thrown ? [thrown.type, thrown.value].filter(Boolean).join(': ') : event.message,
    severity: event.level,
    environment: event.environment,
    release: event.release,
    timestamp: event.timestamp * 1000,
    tags: event.tags,
    exceptions,
  };
}
