export default function ConversationWatcher() {
  return null;
}
