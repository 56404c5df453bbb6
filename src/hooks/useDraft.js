import {useRef, useState} from 'react';
import useAction from './useAction';

/** A form's values and errors. `submit` resolves to whether they were saved. */
const useDraft = (initial, toSave, toNotice) => {
  const act = useAction();
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState({});
  const isSaving = useRef(false);

  const change = fields => {
    setDraft(current => ({...current, ...fields}));
    setErrors({});
  };

  const submit = async extra => {
    // A second tap on Save must not add a second item.
    if (isSaving.current) {
      return false;
    }
    isSaving.current = true;
    const isSaved = await act(toSave(draft, extra), {
      toNotice,
      onInvalid: setErrors,
    });
    isSaving.current = false;
    return isSaved;
  };

  const isChanged = JSON.stringify(draft) !== JSON.stringify(initial);
  return {draft, errors, isChanged, change, submit};
};

export default useDraft;
