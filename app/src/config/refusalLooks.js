/** Why a source was refused, and what to do about it. */
export const REFUSAL_LOOKS = {
  too_large: {
    label: 'Too large',
    icon: 'resize-outline',
    detail: 'An event may be up to 1 MiB.',
  },
  too_fast: {
    label: 'Too fast',
    icon: 'speedometer-outline',
    detail: 'Send fewer, or raise WATCHPOST_INGEST_RATE.',
  },
  invalid: {
    label: 'Unreadable',
    icon: 'code-slash-outline',
    detail: 'The reply to the sender names the cause.',
  },
  rotated_key: {
    label: 'Old key',
    icon: 'key-outline',
    detail: 'A source still has a key that was rotated. Give it the new one.',
  },
  unsupported_encoding: {
    label: 'Unknown compression',
    icon: 'file-tray-full-outline',
    detail: 'Send gzip. For zstd, the server needs Node 22.15 or later.',
  },
  not_served: {
    label: 'Not supported',
    icon: 'close-circle-outline',
    detail: 'Minidumps, CSP reports and OpenTelemetry are not read.',
  },
  over_limit: {
    label: 'Over an allowance',
    icon: 'layers-outline',
    detail: 'A new monitor or metric found no room. Delete those that you do not need.',
  },
  archived: {
    label: 'Project archived',
    icon: 'archive-outline',
    detail: 'These came while it was archived.',
  },
  unavailable: {
    label: 'Server too busy',
    icon: 'hourglass-outline',
    detail: 'They came faster than they could be stored.',
  },
};
