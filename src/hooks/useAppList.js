import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {DEFAULT_RULE} from '../rules/AppRules';
import {loadAppTotals} from '../store/history/Queries';
import {
  searchApps,
  selectApps,
  selectRulesByPackage,
} from '../store/phone/Apps';
import useQuery from './useQuery';

const TOTALS = loadAppTotals();

/** The apps that match a search and whose rule passes `test`, with their rules. */
const useAppList = ({search, test, isByCount}) => {
  const apps = useSelector(selectApps);
  const rules = useSelector(selectRulesByPackage);
  const {data: totals} = useQuery(isByCount ? TOTALS : null);

  return useMemo(() => {
    const counts = new Map(
      isByCount ? totals?.map(total => [total.packageName, total.count]) : [],
    );
    return searchApps(apps, search)
      .map(({packageName, label, icon}) => ({
        packageName,
        label,
        icon,
        rule: rules.get(packageName) ?? DEFAULT_RULE,
        hiddenCount: counts.get(packageName) ?? 0,
      }))
      .filter(app => test(app.rule))
      .sort((a, b) => b.hiddenCount - a.hiddenCount);
  }, [apps, rules, totals, search, test, isByCount]);
};

export default useAppList;
