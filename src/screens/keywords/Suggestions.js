import React from 'react';
import {useSelector} from 'react-redux';
import Chip from '../../components/Chip';
import {SUGGESTED_KEYWORDS} from '../../Constants';
import useAction from '../../hooks/useAction';
import {findDuplicate} from '../../rules/Keywords';
import {saveKeyword} from '../../store/edits/RuleEdits';
import {selectKeywords} from '../../store/Selectors';

/** One tap adds a common word of this kind, as a whole word. */
const Suggestions = ({action}) => {
  const act = useAction();
  const keywords = useSelector(selectKeywords);
  return SUGGESTED_KEYWORDS[action]
    .filter(text => !findDuplicate({text}, keywords))
    .map(text => (
      <Chip
        key={text}
        icon="add"
        label={text}
        aria-label={`Add ${text}`}
        onPress={() => act(saveKeyword({text, action, wholeWord: true}))}
      />
    ));
};

export default React.memo(Suggestions);
