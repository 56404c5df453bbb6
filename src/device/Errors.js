const FRAME = /^\s+at .*:\d+:\d+\)?$/gm;

export const errors = {
  // An error's message can quote a notification, so it is left out.
  report: error => {
    const frames = error?.stack?.replace(error.message, '').match(FRAME) ?? [];
    console.error([`Unexpected ${error?.name}`, ...frames].join('\n'));
  },
};
