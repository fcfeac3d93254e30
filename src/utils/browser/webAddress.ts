/** The host of an https `url`, without "www.". Null for any other scheme or a malformed `url`. */
export function getHttpsHost(url: string): string | null {
  try {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' ? hostname.replace(/^www\./, '') : null;
  } catch {
    return null;
  }
}

export function isHttpsUrl(url: string): boolean {
  return getHttpsHost(url) !== null;
}
