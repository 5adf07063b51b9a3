import { useCallback } from 'react';
import { useChoices } from '../../services/session/choices';
import { useSession } from '../../services/session/session';

/** Like useState, but kept between visits, per workspace, and shared by all who use the `name`. */
export function useChoice(name, usual) {
  const key = `${useSession((session) => session.workspaceId)}:${name}`;
  const value = useChoices((choices) => choices[key]) ?? usual;
  return [value, useCallback((chosen) => useChoices.setState({ [key]: chosen }), [key])];
}
