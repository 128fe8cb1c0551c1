/** What SQLite has made in this browser. Each file of its pool starts with its name, if it has one. */
export const listDatabaseFiles = ({page}) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    const names = [];
    for await (const handle of (
      await pool.getDirectoryHandle('.opaque')
    ).values()) {
      const header = await (await handle.getFile()).slice(0, 64).text();
      names.push(header.split('\0')[0]);
    }
    return names.filter(Boolean);
  });
