import { create } from 'zustand';

/** Whether our own server answers, which is all that "online" means here. */
export const useConnection = create(() => ({ online: true }));

export const setOnline = (online) => useConnection.setState({ online });
