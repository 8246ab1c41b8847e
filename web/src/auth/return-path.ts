const RETURN_PARAM = 'next';

/** A second slash or a backslash would make the path a URL of another origin. */
const LOCAL_PATH_PATTERN = /^\/\w/;

export function getSignInPath(returnPath: string): string {
  return returnPath === '/'
    ? '/sign-in'
    : `/sign-in?${RETURN_PARAM}=${encodeURIComponent(returnPath)}`;
}

export function getReturnPath(params: URLSearchParams): string {
  const path = params.get(RETURN_PARAM) ?? '';
  return LOCAL_PATH_PATTERN.test(path) ? path : '/';
}
