/** A formula that cannot be compiled. `code` and `params` select the editor's message. */
export default class FormulaError extends Error {
  constructor(code, params = {}) {
    super(`formula error ${code} with params ${JSON.stringify(params)}`);
    this.name = 'FormulaError';
    this.code = code;
    this.params = params;
  }
}
