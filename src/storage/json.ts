/** Undefined for text that is not JSON, which every schema of stored data then refuses. */
export function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}
