/** Whether a connection to this host, or socket folder, stays on this machine. Any other gets TLS by default. */
export const isLocalHost = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*)$/.test(host);
