export default function ParticipantFormScreen() {
  return null;
}
