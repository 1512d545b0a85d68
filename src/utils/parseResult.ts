/** The outcome of reading typed text. A failure's `code` has a message under `errors`. */
export type ParseResult<Value, Code extends string> =
  { isValid: true; value: Value } | { isValid: false; code: Code };
