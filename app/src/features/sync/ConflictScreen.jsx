export default function ConflictScreen() {
  return null;
}
