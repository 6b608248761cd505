export function useUnreadMessageCount() {
  return 0;
}
