import {LISTENER} from '../../Constants';
import {byPackage} from '../../rules/AppRules';
import {decide} from '../../rules/Decision';
import {foldText} from '../../rules/Folding';
import {compileKeywords} from '../../rules/Keywords';
import {NO_SESSION} from '../../rules/Sessions';
import {readShade} from '../filtering/Groups';
import {loadEntries} from '../history/Queries';
import {selectAppRules, selectListener, selectRules} from '../Selectors';

const SHOWN_MATCHES = 5;
const CANDIDATES = 200;

/**
 * The newest notifications, showing and in History, that this keyword would
 * decide if no other rule but Priority came first. Nothing is stored.
 */
export const previewKeyword =
  draft =>
  async (dispatch, getState, {clock}) => {
    if (!foldText(draft.text)) {
      return null;
    }
    const state = getState();
    const rules = {
      ...selectRules(state),
      appRules: byPackage(
        selectAppRules(state).filter(rule => rule.isPriority),
      ),
      keywords: compileKeywords([{...draft, enabled: true}]),
      focus: NO_SESSION,
      pause: NO_SESSION,
    };
    const matchesAmong = items =>
      items
        .filter(
          item => decide(item, rules, clock.now(), clock.utcOffset).keyword,
        )
        .slice(0, SHOWN_MATCHES);
    const [showing, entries] = await Promise.all([
      selectListener(state) === LISTENER.WORKING ? dispatch(readShade()) : [],
      dispatch(
        loadEntries({search: draft.text, packages: draft.packages}, CANDIDATES),
      ),
    ]);
    return {
      query: draft,
      showing: matchesAmong(
        (showing ?? []).sort((a, b) => b.postedAt - a.postedAt),
      ),
      hidden: matchesAmong(entries),
    };
  };
