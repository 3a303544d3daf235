import { expect } from 'vitest';

expect.extend({
  /** Asserts a response's status, its error code and any `details` such as `field`. */
  toBeApiError(response, status, code, details) {
    const actual = { status: response.status, ...response.body.error };
    const expected = { status, code, ...details };
    return {
      pass: this.equals(actual, expect.objectContaining(expected)),
      message: () => `Expected error ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    };
  },
});
