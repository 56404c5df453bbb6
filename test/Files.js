/** A file picker over one file, `state.file`. With none, the user backs out. */
export const createFiles = state => ({
  saveText: (name, text) => {
    state.file = {name, text};
    return true;
  },
  openText: maxBytes => {
    if (!state.file) {
      return null;
    }
    const {text} = state.file;
    return {text: new Blob([text]).size > maxBytes ? null : text};
  },
});
