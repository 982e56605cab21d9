export default function UltrasoundFormScreen() {
  return null;
}
