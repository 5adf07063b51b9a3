import { create } from 'zustand';

/**
 * `online` means that our own server answers calls and that the socket is not known to be down.
 * `updatedAt` is the time of the last good fetch.
 */
export const useConnection = create(() => ({
  online: true,
  answersCalls: true,
  isSocketDown: false,
  updatedAt: null,
}));

export const noteConnection = (facts) =>
  useConnection.setState((before) => {
    const { answersCalls, isSocketDown } = { ...before, ...facts };
    return { ...facts, online: answersCalls && !isSocketDown };
  });

export const resetConnection = () => useConnection.setState(useConnection.getInitialState());
