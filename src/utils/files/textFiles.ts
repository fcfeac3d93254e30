/** Mail and cloud apps label text files in many ways, which a narrower picker filter would disable. */
export const ANY_MIME_TYPE = '*/*';

/** Null if `bytes` is not valid UTF-8. On the phone, Expo provides `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
