import React, {useMemo} from 'react';
import {View} from 'react-native';
import Group from '../../components/Group';
import Section from '../../components/Section';
import Surface from '../../components/Surface';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {previewKeyword} from '../../store/edits/Previews';
import shared from '../../Styles';
import NotificationSummary from '../common/NotificationSummary';

/** What the keyword being typed would match. */
const KeywordPreview = ({draft}) => {
  const formats = useFormats();
  const {
    data: preview,
    hasFailed,
    isLocked,
  } = useQuery(useMemo(() => previewKeyword(draft), [draft]));
  if (!preview) {
    return hasFailed ? (
      <Section note="The preview could not be loaded." />
    ) : null;
  }
  const groups = [
    {title: 'Matches showing now', items: preview.showing},
    {title: 'Latest matches in History', items: preview.hidden},
  ].filter(({items}) => items.length > 0);
  return (
    <View style={shared.stack}>
      {groups.length === 0 && (
        <Section
          note={`It matches nothing showing now${isLocked ? '. History is locked' : ', and nothing recent in History'}.`}
        />
      )}
      {groups.map(({title, items}) => (
        <Group key={title} title={title}>
          {items.map(item => (
            <Surface key={item.id ?? item.key}>
              <NotificationSummary
                item={item}
                matcher={preview.matcher}
                time={formats.day(formats.dayOf(item.postedAt))}
              />
            </Surface>
          ))}
        </Group>
      ))}
    </View>
  );
};

export default React.memo(KeywordPreview);
