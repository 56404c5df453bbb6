import {contentOf} from './Entries';
import {chatIdOf, isChat, readEvent} from './Events';
import {markOf} from './Hashes';
import {forecastReturn} from './Holding';

/**
 * A key that Feltbell has snoozed. Any post of it is a return, until it shows,
 * is cancelled or the phone restarts. It holds no text.
 *
 * @typedef {object} Hold
 * @property {string} key
 * @property {object} source What its rule depends on: its app, chat, channel and profile.
 * @property {number} heldAt
 * @property {number} heldUntil
 * @property {boolean} isPromised If not, it is judged afresh on its return.
 * @property {boolean} isAway Android has reported the snooze.
 * @property {?number} savedMark From `markContent`, if that has been saved.
 */

/** What a return is known by. A chat needs none, since its ledger knows each message. */
export const markContent = item =>
  isChat(item) ? null : markOf(contentOf(item));

export const newHold = (event, fields) => ({
  key: event.key,
  source: {
    packageName: event.packageName,
    profile: event.profile,
    channelId: event.channelId,
    conversationId: chatIdOf(event),
    isGroupSummary: event.isGroupSummary,
  },
  ...fields,
});

/** When it will show, as `forecastReturn` has it. It had no keyword when it was held. */
export const forecastHold = ({key, source, heldUntil}, rules, utcOffset) =>
  forecastReturn(
    readEvent({...source, key, postedAt: heldUntil, text: key}),
    heldUntil,
    {...rules, keywords: []},
    utcOffset,
  );
