export interface Text {
  to: string;
  text: string;
}

/** Newest first. With no number, everyone's. */
export async function readTexts(phone = ''): Promise<Text[]> {
  const response = await fetch(`/api/dev/sms?${new URLSearchParams({ phone })}`);
  return (await response.json()).items;
}
