const CACHE_LIMIT_KIB = 16_000;

/**
 * Lets the page cache of `connection` hold ten years of history. A restore visits the id index in
 * random order, and would otherwise slow down once that index outgrows the default 2 MB.
 */
export function enlargePageCache(connection) {
  connection.execSync(`PRAGMA cache_size = -${CACHE_LIMIT_KIB}`);
}
