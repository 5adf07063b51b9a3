import { Directory, File, Paths } from 'expo-file-system';
import { useSession } from '../session/session';

const folder = () => new Directory(Paths.cache, 'downloads');

/** Only the latest download is kept, since another app may still be reading it. */
export function forgetDownloads() {
  if (folder().exists) folder().delete();
}

/** Fetches a route of our server straight to a file, and resolves to the file's address. */
export async function download(url, name) {
  const { serverUrl, token } = useSession.getState();
  forgetDownloads();
  folder().create();
  const headers = { Authorization: `Bearer ${token}` };
  return (await File.downloadFileAsync(serverUrl + url, new File(folder(), name), { headers })).uri;
}
