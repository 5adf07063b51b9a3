import { shareAsync } from 'expo-sharing';

/** Hands a local file to the user: here the share sheet, on the web a download. */
export const saveFile = (uri, { name, mimeType }) =>
  shareAsync(uri, { mimeType, dialogTitle: name });
