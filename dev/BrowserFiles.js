/** The browser's downloads and file chooser, as the system's file picker. */
export default {
  saveText: (name, text) => {
    const href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
    return true;
  },
  openText: async maxBytes => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    await new Promise(resolve => {
      Object.assign(input, {onchange: resolve, oncancel: resolve}).click();
    });
    const [file] = input.files;
    return file
      ? {text: file.size > maxBytes ? null : await file.text()}
      : null;
  },
};
