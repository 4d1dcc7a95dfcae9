const FACEBOOK_RETURN = /^fb\d+:\/\/authorize/;

/** Facebook's return link belongs to the sign-in flow. The router would call it "not found". */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!FACEBOOK_RETURN.test(path)) return path;
  return initial ? '/' : null;
}
