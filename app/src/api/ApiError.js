/** `code` is the server's own, or 'unreachable', 'timeout', 'cancelled' or 'bad_reply'. */
export class ApiError extends Error {
  constructor(code, { status, fields, wasHeard = false } = {}) {
    super(`The request failed: ${code}`);
    Object.assign(this, { code, status, fields, wasHeard });
  }

  get isLineFault() {
    return this.code === 'unreachable' || this.code === 'timeout';
  }

  /** Whether the same request could succeed a little later. */
  get mayPass() {
    return this.isLineFault || this.status >= 500 || this.code === 'bad_reply';
  }
}
