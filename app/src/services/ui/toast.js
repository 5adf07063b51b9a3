import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Replaces any toast that is showing. `action` and `otherAction` are `{label, onPress}`. */
export const showToast = (message, action, otherAction) =>
  useToast.setState({ toast: { id: Date.now(), message, action, otherAction } });

export const hideToast = () => useToast.setState({ toast: null });
