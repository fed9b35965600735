export function serveEmptyList(page, urlPattern) {
  return page.route(urlPattern, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

/** Lets the next matching request reach the server, and discards its response. */
export function dropNextResponse(page, urlPattern) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(urlPattern, dropResponse, { times: 1 });
}
