export default function ImagesScreen() {
  return null;
}
