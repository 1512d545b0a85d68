import { jwtDecode } from 'jwt-decode';

export function getSessionId(accessToken: string): string {
  return jwtDecode<{ sid: string }>(accessToken).sid;
}

/** Returns milliseconds since the epoch, on the server's clock. */
export function getExpiryTime(accessToken: string): number {
  return jwtDecode<{ exp: number }>(accessToken).exp * 1000;
}
