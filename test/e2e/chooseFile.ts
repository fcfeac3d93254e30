/** Presses the button named `label` and answers its file chooser with a `FileContent`. */
export async function chooseFile(page, label, { name, mimeType, bytes }) {
  const button = page.getByRole('button', { name: label, exact: true });
  await button.waitFor();
  const pendingChooser = page.waitForEvent('filechooser');
  await button.click();
  const chooser = await pendingChooser;
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}
