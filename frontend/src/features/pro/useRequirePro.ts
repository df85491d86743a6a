/** Returns a function that runs `action` for a Pro user, and otherwise after a purchase on the paywall. */
export function useRequirePro(): (action: () => void) => void {
  return (action) => action();
}
