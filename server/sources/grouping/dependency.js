// How runtimes and drivers say that a connection could not be made at all.
const UNREACHABLE =
  /\bE(?:CONNREFUSED|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)\b|connect ETIMEDOUT|connection refused|connection to \S{1,200} refused|actively refused|no route to host|network is unreachable|no such host|name or service not known|could not (?:resolve host|translate host name)|UnknownHostException|failed to (?:connect to|open TCP connection|establish a new connection)|can't (?:connect to \w+ server|reach database server)|dial tcp \S{1,200} i\/o timeout|connect timed out|ConnectTimeoutError/i;

const HOST = String.raw`[a-z\d][\w.-]{0,200}`;
const QUOTE = '["\'`]?';

/** Where they put the address, as a host and perhaps a port. The first that is found counts. */
const ADDRESSES = [
  String.raw`(?:ENOTFOUND|EAI_AGAIN|UnknownHostException:|\blookup(?= \S{1,200}(?: on \S{1,60})?: no such host)|resolve host:|translate host name) ${QUOTE}(${HOST})`,
  String.raw`\b(?:E(?:CONNREFUSED|TIMEDOUT|HOSTUNREACH|NETUNREACH)|dial tcp) ([\da-f:]{2,40}|${HOST}):(\d{2,5})\b`,
  String.raw`\b(?:host=|to |at |host )${QUOTE}(${HOST})${QUOTE}(?: \([\da-f.:]{2,40}\))?,? port[ =](\d{2,5})\b`,
  String.raw`(?:\b(?:to|at|on|tcp|refused|refused it)[:.]? [("'\x60[]?|://)/?(\[[\da-f:]{2,40}\]|(?!\d+:)${HOST})(?<!\.(?:[cm]?js|ts|py|rb|go|php|java))(?:/[\d.]{7,15})?\x60?:\x60?(\d{2,5})\b`,
  String.raw`server on '(${HOST})'`,
].map((source) => new RegExp(source, 'i'));

/** The address that a message says could not be reached, or undefined. */
export function unreachableAddress(text) {
  if (!UNREACHABLE.test(text)) return undefined;
  for (const pattern of ADDRESSES) {
    const [, host, port] = pattern.exec(text) ?? [];
    if (host) return host.toLowerCase().replace(/[[\]]|\.$/g, '') + (port ? `:${port}` : '');
  }
  return undefined;
}
