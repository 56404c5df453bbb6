/** Returns a function that runs each job once those before it have settled. */
export const createQueue = () => {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};
