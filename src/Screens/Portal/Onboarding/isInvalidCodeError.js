/** Whether the server refused a mailed code. A link cut short before its code fails validation. */
export const isInvalidCodeError = error =>
  ['invalid_code', 'invalid_request'].includes(error?.code);
