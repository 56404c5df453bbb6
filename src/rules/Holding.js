import {DELIVER, HOUR, MINUTE, PASS, REASON, SPELL_REASONS} from '../Constants';
import {
  decide,
  findRunning,
  hide,
  leave,
  ruleFor,
  schedulesFor,
} from './Decision';
import {isChat, textsOf} from './Events';
import {allows, coversApp, findKeywords} from './Keywords';
import {fromLocal, toLocal} from './LocalTime';
import {currentQuietHours} from './Schedules';
import {isRunning} from './Sessions';

// To hold a notification is to snooze it, so that Android posts it again.

/**
 * When and how a notification comes.
 *
 * @typedef {object} Arrival
 * @property {number} now
 * @property {(instant: number) => number} utcOffset
 * @property {boolean} [isReturn] It was held, with a promise that it would return.
 * @property {boolean} [isShowing] Its key is already in the shade.
 * @property {number} [lastShownAt] When its chat, or else its app, last showed one.
 */

export const listensForWords = ({keywords}, packageName) =>
  keywords.some(word => allows(word) && coversApp(word, packageName));

/** Android tells nothing of a snoozed key, so an always-allow word would be missed. */
export const canSnooze = (event, rules) =>
  !isChat(event) || !listensForWords(rules, event.packageName);

const nextOfTimes = (minutes, {now, utcOffset}) => {
  const {day} = toLocal(now, utcOffset);
  return Math.min(
    ...[day, day + 1]
      .flatMap(each => minutes.map(at => fromLocal(each, at, utcOffset)))
      .filter(instant => instant > now),
  );
};

// Null if the app's Deliver lets it show now.
const deliveryTime = (event, rules, arrival) => {
  const {deliver} = ruleFor(event, rules);
  const {now, isReturn, isShowing, lastShownAt} = arrival;
  if (deliver === DELIVER.NOW || isReturn || isShowing) {
    return null;
  }
  if (deliver === DELIVER.TIMES) {
    return nextOfTimes(rules.settings.deliveryTimes, arrival);
  }
  const readyAt = lastShownAt + deliver * MINUTE;
  return lastShownAt <= now && now < readyAt ? readyAt : null;
};

// For what Focus or Quiet Hours hide. Null if it is not to return, or never could.
const endOfSpell = (event, rules, arrival) => {
  const {now, utcOffset, isReturn} = arrival;
  const schedules = schedulesFor(event, ruleFor(event, rules), rules.schedules);
  const isPromised = isReturn || findRunning(schedules, arrival)?.bringBack;
  if (
    !isPromised ||
    !canSnooze(event, rules) ||
    findKeywords(rules.keywords, textsOf(event), event.packageName).length > 0
  ) {
    return null;
  }
  const focusEnd = isRunning(rules.focus, now) ? rules.focus.endsAt : null;
  const quiet = currentQuietHours(schedules, focusEnd ?? now, utcOffset);
  return quiet ? quiet.endsAt : (focusEnd ?? now + HOUR);
};

const judgeOne = (event, rules, arrival) => {
  const {isHidden, cause} = decide(event, rules, arrival);
  const deliverAt =
    cause.kind === PASS.NO_RULE ? deliveryTime(event, rules, arrival) : null;
  if (deliverAt !== null) {
    return canSnooze(event, rules)
      ? {...hide(REASON.HELD), heldUntil: deliverAt}
      : {...leave(PASS.LISTENING), heldUntil: null};
  }
  const heldUntil = SPELL_REASONS.includes(cause.kind)
    ? endOfSpell(event, rules, arrival)
    : null;
  return {isHidden, cause, heldUntil};
};

/**
 * The verdict on a post, with `heldUntil` if it is promised to return. Each of
 * its pieces, oldest first, is judged alone: it is hidden only if all would be,
 * and then held if any would be.
 */
export const judge = (pieces, rules, arrival) => {
  const verdicts = pieces.map(piece => judgeOne(piece, rules, arrival));
  const {isHidden, cause} =
    verdicts.findLast(each => !each.isHidden) ?? verdicts[verdicts.length - 1];
  const held = isHidden && verdicts.findLast(each => each.heldUntil !== null);
  return {isHidden, cause, heldUntil: held ? held.heldUntil : null};
};

/**
 * When something held until this instant will show, if the rules stay as they
 * are: null for never, and Infinity if it waits for Focus to be stopped.
 */
export const forecastReturn = (event, heldUntil, rules, utcOffset) => {
  if (heldUntil === null) {
    return null;
  }
  const next = judgeOne(event, rules, {
    now: heldUntil,
    utcOffset,
    isReturn: true,
  });
  if (!next.isHidden) {
    return heldUntil;
  }
  const isEndless =
    next.cause.kind === REASON.FOCUS && rules.focus.endsAt === null;
  return isEndless && next.heldUntil !== null
    ? Infinity
    : forecastReturn(event, next.heldUntil, rules, utcOffset);
};
