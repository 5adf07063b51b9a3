import * as z from 'zod';
import { rooms } from '../core/rooms.js';

// A view turns a row into what clients see, and drops every column that it does not name.

export const time = z.codec(z.iso.datetime(), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (milliseconds) => new Date(milliseconds).toISOString(),
});

export const flag = z.codec(z.boolean(), z.number(), { decode: Number, encode: Boolean });

export const storedJson = z.codec(z.unknown(), z.string(), {
  decode: (value) => JSON.stringify(value),
  encode: (text) => JSON.parse(text),
});

export const linesOf = (text) => (text ? text.split('\n') : []);

export const storedLines = z.codec(z.array(z.string()), z.string().nullable(), {
  decode: (lines) => lines.join('\n'),
  encode: (text) => [...new Set(linesOf(text))],
});

export const pageOf = (view, extra) =>
  z.object({ data: z.array(view), nextCursor: z.string().nullable(), ...extra });

export const wholeList = (data) => ({ data, nextCursor: null });

/** Sends a record, through its view, to the members who have its workspace open. */
export const publishRecord = (ctx, workspaceId, event, view, row) =>
  ctx.publish(rooms.workspace(workspaceId), event, z.encode(view, row));
