import { readdir } from 'node:fs/promises';

/** The default exports of a folder's modules, in the order of their file names. */
export async function importFolder(url) {
  const names = (await readdir(url)).filter((name) => name.endsWith('.js')).sort();
  const modules = await Promise.all(names.map((name) => import(new URL(name, url))));
  return modules.map((module) => module.default);
}
