/** Every stored key and file path of a user starts with this, so accounts on one phone stay apart. */
export function getUserStoragePath(userId, name) {
  return `users/${userId}/${name}`;
}
