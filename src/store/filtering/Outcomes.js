import {DAY, SHORT_SNOOZE} from '../../Constants';
import {toEntry} from '../../rules/Entries';
import {isChild, isPersistent} from '../../rules/Events';
import {canSnooze} from '../../rules/Holding';
import {markContent, newHold} from '../../rules/Holds';
import {datedNow} from '../../rules/Trust';
import {awaitSummary, noteChild} from './Plan';

// What can become of a post, as changes to a plan.

// An unchanged ledger is stored again every day or two, to show that it is in use.
const keepLedger = (plan, id, ledger, hasChanged) => {
  const now = datedNow(plan.marks.trust, plan.now);
  const isAged = ledger.storedAt > 0 && now - ledger.storedAt > 2 * DAY;
  const isDue =
    hasChanged || (isAged && ledger.items.some(item => item.isSaved));
  const kept = isDue
    ? {...ledger, storedAt: hasChanged ? now : now - (now % DAY)}
    : ledger;
  plan.drafts.ledgers.set(id, kept);
  if (isDue) {
    plan.ledgersToStore.set(id, kept);
  }
};

export const letThrough = (plan, {event, ledgerId, news}) => {
  const {showing, holds} = plan.drafts;
  if (ledgerId) {
    keepLedger(plan, ledgerId, news.ledgerAfter({isSaved: false}), false);
  }
  showing.set(event.key, event.postedAt);
  holds.delete(event.key);
  plan.removals.delete(event.key);
  if (isChild(event)) {
    noteChild(plan, event, null);
  }
};

const takeAway = (plan, {event, hold}, verdict, nextHold) => {
  const {showing, holds} = plan.drafts;
  showing.delete(event.key);
  if (nextHold) {
    const {heldAt = plan.now, isAway = false} = hold ?? {};
    holds.set(event.key, newHold(event, {heldAt, isAway, ...nextHold}));
  } else {
    holds.delete(event.key);
  }
  plan.removals.set(event.key, {
    event,
    verdict,
    until: nextHold?.heldUntil ?? null,
  });
  if (isChild(event)) {
    noteChild(plan, event, verdict);
    awaitSummary(plan, event);
  }
};

// It cannot be saved, so Android keeps it until it can.
const putOff = (plan, post, verdict) => {
  const {ledgerId, hold, news} = post;
  const heldUntil = Math.min(
    plan.now + SHORT_SNOOZE,
    verdict.heldUntil ?? Infinity,
  );
  if (ledgerId) {
    plan.drafts.ledgers.set(ledgerId, news.ledgerAfter({isSaved: false}));
  }
  takeAway(plan, post, verdict, {
    heldUntil,
    isPromised: heldUntil === verdict.heldUntil || Boolean(hold?.isPromised),
    savedMark: hold?.savedMark ?? null,
  });
};

const saveAndTake = (plan, post, verdict) => {
  const {event, ledgerId, hold, news} = post;
  const {now} = plan;
  const hiddenAt = datedNow(plan.marks.trust, now);
  const isPromised = verdict.heldUntil !== null;
  // Android ignores a cancel of a persistent notification.
  const returnsAt =
    verdict.heldUntil ?? (isPersistent(event) ? now + SHORT_SNOOZE : null);
  if (news.unsaved) {
    const entry = toEntry(news.unsaved, verdict.cause, {
      now,
      hiddenAt,
      returnsAt,
    });
    plan.entries.push(
      Object.assign(entry, {
        isSweptUp: Boolean(post.isSweptUp),
        isReturn: Boolean(hold?.isAway && hold.savedMark),
        mayRepeat: news.mayRepeat,
        mustRepeat: news.mustRepeat,
      }),
    );
  }
  if (ledgerId) {
    keepLedger(
      plan,
      ledgerId,
      news.ledgerAfter({isSaved: true, isHeld: isPromised}),
      news.unsaved || !news.isStale,
    );
  }
  takeAway(
    plan,
    post,
    verdict,
    returnsAt && {
      heldUntil: returnsAt,
      isPromised,
      savedMark: markContent(event),
    },
  );
};

/** Carries out a verdict, as far as that loses nothing. False if the post stays. */
export const carryOut = (plan, post, verdict) => {
  const isUnsafe = post.news.unsaved && !plan.canSave;
  const needsSnooze = isUnsafe || post.event.isOngoing;
  const goes =
    verdict.isHidden && (!needsSnooze || canSnooze(post.event, plan.rules));
  if (goes) {
    (isUnsafe ? putOff : saveAndTake)(plan, post, verdict);
  } else {
    letThrough(plan, post);
  }
  return goes;
};
