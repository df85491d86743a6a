/** Every key that holds an account's data starts with this prefix. */
export function getAccountKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}
