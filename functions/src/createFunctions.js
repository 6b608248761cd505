import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { AppError } from '../../domain/errors.js';
import { FUNCTION_DEFINITIONS } from './definitions.js';
import { runCallable } from './runCallable.js';

const STANDARD_ERROR_CODES = [
  'invalid-argument',
  'not-found',
  'permission-denied',
  'unauthenticated',
  'unavailable',
];

const TRIGGER_FACTORIES = {
  documentCreated: onDocumentCreated,
  documentDeleted: onDocumentDeleted,
  documentUpdated: onDocumentUpdated,
  documentWritten: onDocumentWritten,
};

function convertToHttpsError(error) {
  if (!(error instanceof AppError)) return error;
  const status = STANDARD_ERROR_CODES.includes(error.code) ? error.code : 'failed-precondition';
  return new HttpsError(status, error.message, { ...error.details, code: error.code });
}

function createFunction(definition, dependencies, options) {
  if (definition.type === 'callable') {
    return onCall(options, async (request) => {
      try {
        return await runCallable(definition, dependencies, request);
      } catch (error) {
        throw convertToHttpsError(error);
      }
    });
  }
  if (definition.type === 'http') {
    return onRequest(options, (request, response) =>
      definition.handler(dependencies, request, response),
    );
  }
  const createTrigger = TRIGGER_FACTORIES[definition.type];
  return createTrigger({ ...options, document: definition.document, retry: true }, (event) =>
    definition.handler(dependencies, event),
  );
}

/** Returns every Cloud Function by name, with `dependencies` as each handler's first argument. */
export function createFunctions(dependencies, { region, minInstances = 0, bindsSecrets = false }) {
  const entries = Object.entries(FUNCTION_DEFINITIONS).map(([name, definition]) => {
    const options = {
      region,
      minInstances: definition.isLatencySensitive ? minInstances : 0,
      secrets: bindsSecrets ? (definition.secrets ?? []) : [],
      ...definition.options,
    };
    return [name, createFunction(definition, dependencies, options)];
  });
  return Object.fromEntries(entries);
}
