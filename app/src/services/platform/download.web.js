import { api } from '../sync/http';

let latest;

export const forgetDownloads = () => URL.revokeObjectURL(latest);

export async function download(url) {
  forgetDownloads();
  latest = URL.createObjectURL(await api.get(url, undefined, { responseType: 'blob', timeout: 0 }));
  return latest;
}
