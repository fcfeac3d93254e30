/** Presses the button named `label` and answers its file chooser with a `FileContent`. */
export async function chooseFile(page, label, { name, mimeType, bytes }) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label, exact: true }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}
