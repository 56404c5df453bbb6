import {MODE, PART, PART_MODE} from '../Constants';
import {allows} from './Keywords';

// Which rules reach into an app, given its own `rule` and the choices of its `parts`.

const STRICTNESS = [
  PART_MODE.PRIORITY,
  MODE.ALLOW,
  MODE.QUIET_ONLY,
  MODE.BLOCK,
];

export const hides = mode => mode === MODE.QUIET_ONLY || mode === MODE.BLOCK;

/** Whether Priority or Always block decides all of it, before any later step can. */
export const isSettled = ({rule, parts}) =>
  rule.isPriority ||
  [rule, ...parts].every(
    ({mode}) => mode === MODE.BLOCK || mode === PART_MODE.PRIORITY,
  );

/** The mode that comes before a keyword throughout an app, or null if it can decide. */
export const findOverruling = (keyword, app) => {
  if (app.rule.isPriority) {
    return PART_MODE.PRIORITY;
  }
  return isSettled(app) && !(allows(keyword) && keyword.packages)
    ? MODE.BLOCK
    : null;
};

/**
 * Whether to speak of a keyword beside an app, given its `findOverruling`. That no
 * word for all apps reaches a Priority app goes without saying.
 */
export const isWorthTelling = (keyword, mode) =>
  Boolean(keyword.packages) || (allows(keyword) && mode === MODE.BLOCK);

/** Whether some of an app, or of this `part` of it, is let through by a milder rule. */
export const hasExceptions = (app, part) => {
  const kinds = Object.values(PART);
  const {mode} = part ?? app.rule;
  const isNarrower = other =>
    !part || kinds.indexOf(other.kind) < kinds.indexOf(part.kind);
  return (
    app.keywords.some(
      word =>
        word.enabled && allows(word) && (word.packages || mode !== MODE.BLOCK),
    ) ||
    app.parts.some(
      other =>
        isNarrower(other) &&
        STRICTNESS.indexOf(other.mode) < STRICTNESS.indexOf(mode),
    )
  );
};
