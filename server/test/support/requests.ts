/** Returns the body of a GET that must succeed. */
export async function getBody(user, path, query = {}) {
  const response = await user.api.get(path).query(query).expect(200);
  return response.body;
}

export function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

/** Returns the number of responses per status, such as `{ 201: 1, 409: 49 }`. */
export function countStatuses(responses) {
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}

/** Returns the status and error code of a response, such as `409 already_taken`. */
export function describeError(response) {
  return `${response.status} ${response.body.code}`;
}
