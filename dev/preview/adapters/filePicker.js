function pickFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formPart: file });
    };
    input.click();
  });
}

export const filePicker = { pickPhoto: () => pickFile('image/*'), pickDocument: () => pickFile('') };
