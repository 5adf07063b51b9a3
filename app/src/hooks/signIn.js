import { api } from '../services/http';
import { useIncomingLink } from '../services/incomingLink';
import { beginSession } from '../services/session';
import { useAction } from './useAction';

export const useLinkSignIn = () =>
  useAction((body) => api.post('/auth/link', body), {
    inline: true,
    async onDone(session) {
      await beginSession(session);
      useIncomingLink.setState({ link: undefined });
    },
  });
