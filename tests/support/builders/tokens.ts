/** The emulators accept unsigned tokens, so a test can construct a stale or altered one. */
export function replaceClaims(caller, claims) {
  const [header, payload] = caller.idToken.split('.');
  const allClaims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims };
  const newPayload = Buffer.from(JSON.stringify(allClaims)).toString('base64url');
  return { ...caller, idToken: `${header}.${newPayload}.` };
}

export function getAuthTimeSecondsAgo(ageSeconds) {
  return Math.floor(Date.now() / 1000) - ageSeconds;
}
