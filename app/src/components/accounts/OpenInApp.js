import { Linking, Platform } from 'react-native';
import { phoneAppLink } from '../../services/session/incomingLink';
import { Button } from '../common/Button';

/** Hands a link from a phone's browser to the installed app, which cannot claim every server's address. */
export function OpenInApp({ path, tokens }) {
  if (Platform.OS !== 'web' || !window.matchMedia('(pointer: coarse)').matches) return null;
  return (
    <Button
      kind="plain"
      small
      icon="phone-portrait-outline"
      label="Open in the installed app"
      onPress={() => Linking.openURL(phoneAppLink(path, tokens), '_self')}
    />
  );
}
