import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { askToDiscard } from '../../services/ui/confirm';
import { useWorkspaceId } from '../data/workspaces';

/** For a list with a detail beside it: `{width, openId, open, setNeighbours}`. Otherwise null. */
export const BesideContext = createContext(null);

/** For a detail that is shown within its tab: `{isBeside, close, hold, previous, next}`. */
export const PaneContext = createContext(null);

export const usePane = () => useContext(PaneContext);

/**
 * The record that a tab has open, which is its route's `open`. While text is unsaved, from `hold()`
 * until the function that it returns, another record opens only after a question.
 */
export function useOpenRecord() {
  const navigation = useNavigation();
  const wantedId = useRoute().params?.open;
  const open = useCallback((id) => navigation.setParams({ open: id }), [navigation]);
  const [openId, setOpenId] = useState(wantedId);
  const [holds, setHolds] = useState(0);
  if (openId !== wantedId && holds === 0) setOpenId(wantedId);

  useEffect(() => {
    if (openId === wantedId) return;
    askToDiscard().then((agreed) => (agreed ? setOpenId(wantedId) : open(openId)));
  }, [openId, wantedId, open]);

  // A record of the last workspace would lead back to it. In front, it is the record that led here.
  const workspaceId = useWorkspaceId();
  const lastWorkspaceId = useRef(workspaceId);
  useEffect(() => {
    if (lastWorkspaceId.current !== workspaceId && !navigation.isFocused()) open(undefined);
    lastWorkspaceId.current = workspaceId;
  }, [workspaceId, navigation, open]);

  const hold = useCallback(() => {
    setHolds((count) => count + 1);
    return () => setHolds((count) => count - 1);
  }, []);
  return { openId, open, hold };
}

function bringIntoView(scroller, index) {
  const { startIndex, endIndex } = scroller.computeVisibleIndices();
  if (index > startIndex && index < endIndex) return;
  scroller.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1, animated: false });
}

/**
 * Ties a list's `rows` to the detail beside it: opens the first, says which are previous and next,
 * and keeps the open one in view. Returns `openId` and `open(id)`, which alone pushes `screen`.
 */
export function useOpenRow(rows, scroller, screen) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { openId, open: openBeside, setNeighbours } = useContext(BesideContext) ?? {};
  const ids = openBeside && rows ? rows.map(({ id }) => id) : [];
  const index = ids.indexOf(openId);

  // Once the open row is resolved away, the row that took its place is next.
  const [last, setLast] = useState({});
  if (index >= 0 && (last.id !== openId || last.index !== index)) setLast({ id: openId, index });
  const gap = openId && last.id === openId ? Math.min(last.index, ids.length) : 0;
  const [previous, next] = index >= 0 ? [ids[index - 1], ids[index + 1]] : [ids[gap - 1], ids[gap]];

  useEffect(() => setNeighbours?.({ previous, next }), [setNeighbours, previous, next]);
  useEffect(() => {
    if (!isFocused || openId || !next) return undefined;
    // Saved rows mount with the navigator, whose own effect would then undo this.
    const timer = setTimeout(() => openBeside(next));
    return () => clearTimeout(timer);
  }, [isFocused, openId, next, openBeside]);

  const shownId = useRef(openId);
  useEffect(() => {
    if (shownId.current && shownId.current !== openId && index >= 0 && scroller.current)
      bringIntoView(scroller.current, index);
    shownId.current = openId;
  }, [openId, index, scroller]);

  const push = useCallback((id) => navigation.navigate(screen, { id }), [navigation, screen]);
  return { openId, open: openBeside ?? push };
}
