import {LOG} from '../../Constants';
import {groupBy} from '../../rules/Lists';
import {findChoice, keyOfPart, partsOf} from '../../rules/Parts';
import {readOrigins} from '../../services/history/Origins';
import {readThreads} from '../../services/history/Overviews';
import {attempt} from '../Diagnostics';
import {overKept} from '../history/Queries';
import {selectParts} from '../Selectors';
import {selectIsLocked} from './Lock';
import {listShowing} from './Shade';

const MOST_CHATS = 1000;

/**
 * An app's parts, the most recent first: from the shade, memory and History,
 * unless that is locked, and those that have a choice.
 */
export const loadParts =
  packageName =>
  async (dispatch, getState, {history, memory}) => {
    const isIts = item => item.packageName === packageName;
    const isOpen = !selectIsLocked(getState());
    const fromHistory = async read =>
      (isOpen && (await dispatch(attempt(LOG.READ_FAILED, read)))) || [];
    const [showing, entries, origins] = await Promise.all([
      dispatch(listShowing()),
      fromHistory(overKept(readThreads)({packageName}, MOST_CHATS)),
      fromHistory(() => readOrigins(history, packageName)),
    ]);
    const parts = [
      ...showing.filter(isIts).flatMap(partsOf),
      ...(isOpen ? Array.from(memory.parts.values()).reverse().flat() : []),
      ...entries.flatMap(partsOf),
      ...origins.flatMap(origin =>
        partsOf({...origin, conversationId: null, messages: []}),
      ),
    ].filter(isIts);
    const choices = selectParts(getState()).filter(isIts);
    const listed = new Set(parts.map(part => findChoice(choices, part)));
    return [
      ...Array.from(groupBy(parts, keyOfPart).values(), ([first]) => first),
      ...choices.filter(choice => !listed.has(choice)),
    ];
  };
