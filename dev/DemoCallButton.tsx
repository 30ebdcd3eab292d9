export function DemoCallButton(_props: { onStart: () => void }) {
  return null;
}
