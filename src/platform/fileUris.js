const FILE_SCHEME = 'file://';

export function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs reads paths and content:// URIs, but does not percent-decode a file:// URI. */
export function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
