/** A chart that cannot be exported. `message` is user-facing and names the cause. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
}
