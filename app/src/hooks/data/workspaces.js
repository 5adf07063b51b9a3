import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { can, FORMER_MEMBER } from '../../../../rules/permissions';
import { openWorkspace, useSession } from '../../services/session/session';
import { rememberKey } from '../../services/session/shownOnceKeys';
import { api } from '../../services/sync/http';
import { queryClient } from '../../services/sync/queryClient';
import { workspaceKeys } from '../../services/sync/queryKeys';
import { deviceTimeZone } from '../../utils/format';
import { withLabels } from './memberLabels';
import { useRead } from './reads';
import { useAction } from './useAction';

// Every row of a list reads these, so they are refetched by events and not by mounting.
const SHARED = { staleTime: Infinity, select: (reply) => reply.data };

export const useWorkspaces = (options) =>
  useRead('/workspaces', { watches: ['workspace'], ...SHARED, ...options });

export const useWorkspaceId = () => useSession((session) => session.workspaceId);

/** The start of the open workspace's routes. */
export const useWorkspacePath = () => `/workspaces/${useWorkspaceId()}`;

export function useWorkspace() {
  const id = useWorkspaceId();
  return useWorkspaces().data?.find((workspace) => workspace.id === id);
}

export function useCan(permission) {
  const workspace = useWorkspace();
  return Boolean(workspace) && can(workspace.role, permission);
}

export const useProfile = () => useSession((session) => session.profile);

const useMemberList = (select) =>
  useRead(`${useWorkspacePath()}/members`, { watches: ['member'], ...SHARED, select });

const currentMembers = ({ data }) => withLabels(data);
const everyMember = ({ data, formerMembers = [] }) => [...withLabels(data), ...formerMembers];

export const useMembers = () => useMemberList(currentMembers);

/** A workspace of one shows nothing about assignees or mentions. */
export const useIsSolo = () => (useMembers().data?.length ?? 1) === 1;

/** Someone who has left keeps their name, until they delete their data. */
export function useMemberName() {
  const members = useMemberList(everyMember).data;
  return (userId) => {
    const member = members?.find((known) => known.userId === userId);
    return member?.label ?? member?.displayName ?? (members ? FORMER_MEMBER : '…');
  };
}

/** The name that came with a record, or the member's label where someone else has that name too. */
export function useSignature() {
  const members = useMembers().data;
  return (userId, name) => members?.find((known) => known.userId === userId)?.label ?? name;
}

/** Every project, archived ones included. */
export const useProjects = (options) =>
  useRead(`${useWorkspacePath()}/projects`, { watches: ['project'], ...SHARED, ...options });

/** The projects that pickers offer. */
export function useActiveProjects() {
  const projects = useProjects();
  return { ...projects, data: projects.data?.filter((project) => !project.archived) };
}

export const useProject = (id) => useProjects().data?.find((project) => project.id === id);

/** Opens the workspace of the record on screen, which a link or a push may have come from. */
export function useFollowWorkspace(workspaceId) {
  const isFocused = useIsFocused();
  const isMember = useWorkspaces().data?.some(({ id }) => id === workspaceId);
  useEffect(() => {
    if (isFocused && isMember) openWorkspace(workspaceId);
  }, [isFocused, isMember, workspaceId]);
}

/** Opens a workspace that the user has just created or joined, without waiting for a refetch. */
export async function enterWorkspace(workspace) {
  const queryKey = workspaceKeys.all();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (list) => ({
    data: [...(list?.data ?? []).filter(({ id }) => id !== workspace.id), workspace],
  }));
  openWorkspace(workspace.id);
  queryClient.invalidateQueries({ queryKey });
}

export const useCreateWorkspace = (onDone) =>
  useAction((fields) => api.post('/workspaces', { ...fields, timeZone: deviceTimeZone() }), {
    inline: true,
    async onDone({ workspace, project, ...key }) {
      rememberKey(project.id, key);
      onDone?.();
      await enterWorkspace(workspace);
    },
  });

export function useEditWorkspace(field, options) {
  const path = useWorkspacePath();
  return useAction((value) => api.post(path, { changes: { [field]: value } }), {
    changes: ['workspace'],
    ...options,
  });
}

/** The server lists them, because a phone's JavaScript engine cannot. */
export const useTimeZones = () => useRead('/time-zones', { memoryOnly: true, ...SHARED });
