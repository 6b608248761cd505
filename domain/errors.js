/**
 * An expected failure. `code` is stable: src/config/errorMessages.js maps it to the user's words.
 * `details.fieldErrors` maps form field names to messages.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(fieldName, userMessage) {
  return new AppError('invalid-argument', `${fieldName}: ${userMessage}`, {
    fieldErrors: { [fieldName]: userMessage },
  });
}
