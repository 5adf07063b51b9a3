import { phoneSystem } from '../../services/platform/phoneSystem';

const WHAT_NTFY_DOES =
  phoneSystem === 'ios'
    ? 'The ntfy app shows alerts with a button to acknowledge. A locked iPhone hears late, unless your ntfy server relays through Apple.'
    : 'The ntfy app rings a locked Android phone, with a button to acknowledge.';

export const CHANNEL_FORMS = {
  ntfy: {
    intro: WHAT_NTFY_DOES,
    fields: [
      {
        name: 'url',
        label: 'Topic address',
        placeholder: 'https://ntfy.example.com/topic',
        hint: 'Subscribe to it in the ntfy app. Whoever can read it can press its buttons, so use one of your own.',
        inputMode: 'url',
      },
      {
        name: 'accessToken',
        label: 'Access token',
        hint: 'Only if your ntfy server asks for one.',
        secureTextEntry: true,
      },
    ],
  },
  webhook: {
    intro: 'Posts each push as signed JSON, for a chat bot, a pager or a script of your own.',
    fields: [
      { name: 'url', label: 'Address', placeholder: 'https://example.com/hook', inputMode: 'url' },
    ],
  },
  email: {
    intro: 'Sends each push through this server’s mail account. A code confirms the address first.',
    fields: [
      {
        name: 'address',
        label: 'E-mail address',
        placeholder: 'you@example.com',
        inputMode: 'email',
        autoComplete: 'email',
      },
    ],
  },
};
