import { Platform, Share } from 'react-native';

/** Desktop browsers, and pages without HTTPS, have no share sheet. */
export const canShareLinks = Platform.OS !== 'web' || Boolean(window.navigator.share);

/** A browser reports a closed sheet as an error. */
export const shareLink = (message) => Share.share({ message }).catch(() => {});
