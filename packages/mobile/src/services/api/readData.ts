/** Resolves the body of an `ApiClient` call. */
export async function readData<T>(call: Promise<{ data?: T; response: Response }>): Promise<T> {
  const { data, response } = await call;
  if (data === undefined) {
    throw new Error(`The response with status ${response.status} has no body.`);
  }
  return data;
}
