export default function ParticipantDetailScreen() {
  return null;
}
