import {MAX_FIELD_LENGTH, MAX_LIST_ITEMS, MAX_LIST_LENGTH} from '../Constants';

// Control characters and halves of a surrogate pair do not survive storage.
const SUSPECT = /[^\t-\r -\ud7ff\ue000-\uffff]/;
const isStorable = sign => sign.length === 2 || !SUSPECT.test(sign);

/** The event's content within the storage limits; `isCut` if any was lost. */
export const storableContent = event => {
  let isCut = false;

  const fit = text => {
    if (text === null) {
      return null;
    }
    isCut ||= text.length > MAX_FIELD_LENGTH;
    const kept = text.slice(0, MAX_FIELD_LENGTH);
    return SUSPECT.test(kept)
      ? Array.from(kept).filter(isStorable).join('')
      : kept;
  };

  const fitList = (items, fitItem, lengthOf) => {
    if (items.length === 0) {
      return items;
    }
    let room = MAX_LIST_LENGTH;
    const kept = items
      .slice(0, MAX_LIST_ITEMS)
      .map(fitItem)
      .filter(item => (room -= lengthOf(item)) >= 0);
    isCut ||= kept.length < items.length;
    return kept;
  };

  return {
    appLabel: fit(event.appLabel),
    conversationTitle: fit(event.conversationTitle),
    channelName: fit(event.channelName),
    title: fit(event.title),
    text: fit(event.text),
    bigText: fit(event.bigText),
    subText: fit(event.subText),
    lines: fitList(event.lines, fit, line => line.length),
    // A chat's newest messages come last, and they are the ones to keep.
    messages: fitList(
      event.messages.slice().reverse(),
      ({sender, text, sentAt}) => ({
        sender: fit(sender),
        text: fit(text),
        sentAt,
      }),
      ({sender, text}) => (sender?.length ?? 0) + (text?.length ?? 0),
    ).reverse(),
    isCut,
  };
};
