import {readChat} from './Chats';
import {isChat, withoutWords} from './Events';
import {isSameMark} from './Hashes';
import {markContent} from './Holds';
import {withLines, withNewLines} from './Ledgers';

/**
 * What a post brings, given what its chat or key has carried before.
 *
 * @typedef {object} News
 * @property {object[]} pieces What is to be judged, each alone, as events.
 * @property {?object} unsaved The event that its entry would hold, if any.
 * @property {boolean} isStale It is a chat with no new message.
 * @property {boolean} stays It is such a chat, and still shows.
 * @property {boolean} mayRepeat Its entry may join an identical one.
 * @property {boolean} [mustRepeat] If there is none to join, it is not saved.
 * @property {({isSaved, isHeld}) => Ledger} ledgerAfter
 */

const readWhole = (event, ledger, {hold}) => {
  const fresh = event.lines.length > 0 ? withNewLines(event, ledger) : event;
  return {
    pieces: [fresh.lines.length > 0 ? fresh : event],
    isStale: false,
    stays: false,
    mayRepeat: true,
    unsaved:
      hold && isSameMark(hold.savedMark, markContent(event)) ? null : event,
    // A return is judged by the lines that it was held by.
    ledgerAfter: ({isSaved, isHeld}) =>
      isSaved && !isHeld ? withLines(ledger, event.lines) : ledger,
  };
};

/**
 * `isShowing` and `hold` are those of the event's key. A post that `isFound` in
 * the shade has all its messages at stake.
 */
export const readNews = (event, ledger, situation) => {
  if (isChat(event)) {
    return readChat(event, ledger, situation);
  }
  // The owner's own words are never judged or saved.
  const isReply = event.messages.length > 0;
  return readWhole(isReply ? withoutWords(event) : event, ledger, situation);
};
