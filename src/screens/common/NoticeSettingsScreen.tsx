export function NoticeSettingsScreen() {
  return null;
}
