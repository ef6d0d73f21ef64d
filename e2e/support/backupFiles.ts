export async function chooseBackup({ app, page }, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('backup-restore'),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
