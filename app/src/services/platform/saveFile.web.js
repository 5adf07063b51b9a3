export async function saveFile(uri, { name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
