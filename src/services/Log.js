import {MAX_LOG_LINES, MINUTE} from '../Constants';

/**
 * Adds to the log, newest first. A line is a kind, a time and a count, so no
 * content can get in. A run of one kind shares a line.
 */
export const addLogLine = (log, {type, at, count}) => {
  const [last, ...older] = log;
  return last?.type === type && Math.abs(at - last.at) < MINUTE
    ? [{type, at, count: last.count + count}, ...older]
    : [{type, at, count}, ...log].slice(0, MAX_LOG_LINES);
};
