export default function ImageEditScreen() {
  return null;
}
