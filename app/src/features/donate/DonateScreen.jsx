export default function DonateScreen() {
  return null;
}
