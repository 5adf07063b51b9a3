export const ROLES = ['owner', 'developer', 'qa'];
export const INVITABLE_ROLES = ['developer', 'qa'];

const OWNER = ['owner'];

/** Which roles may do what. The server enforces it, and the app hides what it would refuse. */
const PERMISSIONS = {
  read: ROLES,
  triage: ROLES,
  editWork: ROLES,
  deleteAlert: OWNER,
  deleteAnyItem: OWNER,
  manageMembers: OWNER,
  manageProjects: OWNER,
  manageWorkspace: OWNER,
};

export const can = (role, permission) => PERMISSIONS[permission].includes(role);

export const FORMER_MEMBER = 'Former member';
