import type { PickedFile } from './shareTypes';

export function pickFile(accept = '.csv,.tsv,.txt,text/*'): Promise<PickedFile> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file && { bytes: file.size, text: () => file.text() });
    };
    input.click();
  });
}
