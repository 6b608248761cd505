const RENEWAL_INTERVAL_MS = 5000;

function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * The Firestore emulator never delivers a write that commits while its listener is being added.
 * Adding each listener again at intervals delivers such a write; unchanged results are not repeated.
 */
export function addListenerRenewal(database) {
  function subscribeToQuery(descriptor, onResult, onError) {
    let lastResult = { documents: [] };

    function forwardResult(result) {
      lastResult = result;
      onResult(result);
    }

    function handleRenewedResult(result) {
      if (result.isFromCache || isSameJson(result, lastResult)) return;
      const documents = result.documents.map(
        (document) => lastResult.documents.find((known) => isSameJson(known, document)) ?? document,
      );
      forwardResult({ ...result, documents });
    }

    function handleError(error) {
      clearInterval(timer);
      onError(error);
    }

    let unsubscribe = database.subscribeToQuery(descriptor, forwardResult, handleError);
    const timer = setInterval(() => {
      unsubscribe();
      unsubscribe = database.subscribeToQuery(descriptor, handleRenewedResult, handleError);
    }, RENEWAL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { ...database, subscribeToQuery };
}
