import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Replaces any toast that is showing. `action` is `{label, onPress}`. */
export const showToast = (message, action) =>
  useToast.setState({ toast: { id: Date.now(), message, action } });

export const hideToast = () => useToast.setState({ toast: null });
