/** A failed attempt whose message is fit to show. */
export class ChannelFailure extends Error {}
