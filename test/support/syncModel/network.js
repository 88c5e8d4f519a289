/** Faults that a phone's network can inject. The others are modes of the in-memory backend. */
export const NETWORK_FAULTS = ['delayRequest', 'delayResponse', 'timeOut', 'dropResponse', 'html', 400, 401, 429, 500];

/**
 * One phone's network to `memoryBackend`. While `fault` is set, it applies to requests whose path ends with
 * `pathSuffix`. `onRequest(request)` returns a callback that is called with the response if the phone receives it.
 */
export function createFaultyNetwork(memoryBackend, onRequest) {
  const connection = memoryBackend.connect();
  const releaseCallbacks = [];
  const waitForRelease = () => new Promise((resolve) => releaseCallbacks.push(resolve));
  const network = {
    backend: connection.backend,
    fault: null,
    pathSuffix: '',
    // Newest first, so that messages also arrive out of order.
    releaseDelayed() {
      while (releaseCallbacks.length > 0) releaseCallbacks.pop()();
    },
  };

  connection.mode = async (request, handleRequest) => {
    const fault = request.path.endsWith(network.pathSuffix) ? network.fault : null;
    if (![null, 'delayRequest', 'delayResponse'].includes(fault)) return fault;

    const onResponse = onRequest(request);
    if (fault === 'delayRequest') await waitForRelease();
    const response = await handleRequest();
    if (fault === 'delayResponse') await waitForRelease();
    if (!request.signal.aborted) onResponse(response);
    return response;
  };
  return network;
}
