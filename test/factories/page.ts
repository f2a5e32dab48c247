/** The body of a list response with no further page. */
export function buildPage<Item>(results: Item[]) {
  return { results, next: null };
}
