import { openAuthSessionAsync } from 'expo-web-browser';
import { PHONE_APP_URL } from '../../../../rules/accounts';
import { receiveLink } from '../session/incomingLink';

export const googlePage = {
  client: 'phone',
  async open(url) {
    const result = await openAuthSessionAsync(url, `${PHONE_APP_URL}/sign-in`);
    // iOS gives the answer only to this call. Android also opens it as a link.
    if (result.type === 'success') receiveLink(result.url);
  },
};
