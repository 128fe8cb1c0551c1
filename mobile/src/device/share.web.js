/** Many desktop browsers have no share sheet, and all can save a file. */
export const shareText = async (title, text) =>
  Object.assign(document.createElement('a'), {
    href: `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
    download: `${title}.txt`,
  }).click();
