import { create } from 'zustand';

/** `spot` is `{id, x, y}` for as long as a second tap there would be a slip. */
export const useLastTap = create(() => ({ spot: null }));

let last = null;

/** For a change that comes some time after the tap that asked for it, such as a slow Save. */
export function guardLastTap() {
  if (!last) return;
  last = { ...last, id: last.id + 1 };
  useLastTap.setState({ spot: last });
}

export const releaseLastTap = () => useLastTap.setState({ spot: null });

/** Wraps an `onPress`. A press by key or screen reader has no place, and guards none. */
export const guarded = (onPress) => (event) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  last = x ? { id: last?.id ?? 0, x, y } : null;
  guardLastTap();
  onPress?.(event);
};
