export default function PushController() {
  return null;
}
