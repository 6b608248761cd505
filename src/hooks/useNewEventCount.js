export function useNewEventCount() {
  return 0;
}
