/** Presses `button` and answers the file picker with `file`: a path, or `{ name, mimeType, buffer }`. */
async function chooseFile(button, file) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

module.exports = { buildCsvFile, chooseFile };
