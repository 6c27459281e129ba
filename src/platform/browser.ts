import { openBrowserAsync } from 'expo-web-browser';

export async function showPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
