let lastRequest: Promise<unknown> = Promise.resolve();

/**
 * Runs `request` once every earlier one has settled. Android drops a permission request that
 * overlaps another, and React Native then gives the first one's answer to the wrong caller.
 */
export function enqueuePermissionRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  const result = lastRequest.then(request, request);
  lastRequest = result;
  return result;
}
