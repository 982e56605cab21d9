export default function BaselineFormScreen() {
  return null;
}
