import { create } from 'zustand';

/** The server's reply to "Delete my data". It outlives the session, in memory only. */
export const useReceipt = create(() => ({ receipt: null }));
