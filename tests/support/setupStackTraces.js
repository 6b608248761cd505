// React captures a stack for each element and Firestore for each request, and Jest raises their
// depth to 100.
Error.stackTraceLimit = 15;

// Without the Firestore SDKs' frames, Jest does not parse their source maps for every test file.
const SDK_PATH_PATTERN = /node_modules\/(@firebase|@google-cloud|@grpc|google-gax)\//;
const formatStackTrace = Error.prepareStackTrace;

Error.prepareStackTrace = (error, callSites) =>
  formatStackTrace(
    error,
    callSites.filter((callSite) => !SDK_PATH_PATTERN.test(callSite.getFileName())),
  );
