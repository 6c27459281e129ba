/** Opens a new tab that can neither reach this page nor learn its address. */
export async function showPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
