/** Browsers read the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

/** Saves text through the browser's downloads. */
export function download(name: string, text: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
