import {useSelector} from 'react-redux';
import {selectRules, selectShadeRevision} from '../store/Selectors';
import useQuery from './useQuery';

/** `useQuery`, for what changes with the shade or the rules. */
const useShadeQuery = query =>
  useQuery(query, useSelector(selectRules), selectShadeRevision);

export default useShadeQuery;
