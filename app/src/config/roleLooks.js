export const ROLE_LOOKS = {
  owner: { label: 'Owner', phrase: 'the owner', icon: 'key-outline', tone: 'blue' },
  developer: { label: 'Developer', phrase: 'a developer', icon: 'code-slash-outline' },
  qa: { label: 'QA', phrase: 'QA', icon: 'flask-outline' },
};
