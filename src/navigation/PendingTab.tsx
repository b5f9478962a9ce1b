/** Delete this file with its last use in tabs.ts. */
export function PendingTab(): null {
  return null;
}
