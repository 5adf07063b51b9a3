/**
 * A failed attempt whose message is fit to show. It `isRefused` if the channel turned down this
 * server's credentials, and has a `pause` in milliseconds if the channel asked for one.
 */
export class ChannelFailure extends Error {
  constructor(message, { isRefused, pause } = {}) {
    super(message);
    Object.assign(this, { isRefused, pause });
  }
}
