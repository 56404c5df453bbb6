import {useMemo} from 'react';
import {loadParts} from '../store/phone/AppParts';
import {selectShadeRevision} from '../store/Selectors';
import useQuery from './useQuery';

const NONE = [];

/** An app's chats, categories and work copy. */
const useParts = packageName =>
  useQuery(
    useMemo(() => loadParts(packageName), [packageName]),
    null,
    selectShadeRevision,
  ).data ?? NONE;

export default useParts;
